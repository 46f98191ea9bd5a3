import { randomBytes } from "node:crypto";
import { loadEnvironment } from "../../server/command.js";
import { databaseName, withConnection } from "../../server/database/open.js";

export const configuredDatabaseUrl = () =>
	loadEnvironment().DATABASE_URL || "mysql://root@127.0.0.1:3306";

/** The address of another database on the configured server. */
export const databaseUrl = (name) =>
	Object.assign(new URL(configuredDatabaseUrl()), { pathname: `/${name}` }).href;

const onServer = (statement, url) =>
	withConnection(databaseUrl(""), (connection) => connection.query(statement, [databaseName(url)]));

export const createDatabase = (url) => onServer("CREATE DATABASE IF NOT EXISTS ??", url);

export async function createScratchDatabase() {
	const url = databaseUrl(`porchlight_test_${randomBytes(6).toString("hex")}`);
	await createDatabase(url);
	return { url, drop: () => onServer("DROP DATABASE ??", url) };
}

/** Every row of every table, by the table's name. */
export const dumpDatabase = (url) =>
	withConnection(url, async (connection) => {
		const [names] = await connection.query({ sql: "SHOW TABLES", rowsAsArray: true });
		const dump = {};
		for (const [name] of names)
			[dump[name]] = await connection.query({ sql: "SELECT * FROM ??", dateStrings: true }, [name]);
		return dump;
	});

/** Much quicker than migrating a new database for each test. */
export const emptyDatabase = (url) =>
	withConnection(url, async (connection) => {
		const [names] = await connection.query({ sql: "SHOW TABLES", rowsAsArray: true });
		await connection.query("SET foreign_key_checks = 0");
		for (const [name] of names) {
			if (name !== "__drizzle_migrations") await connection.query("DELETE FROM ??", [name]);
		}
	});
