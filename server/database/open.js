import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/mysql2";
import { migrate } from "drizzle-orm/mysql2/migrator";
import mysql from "mysql2/promise";
import { SetupError } from "../command.js";
import { isLoopback } from "../loopback.js";

const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));

export const drizzleOn = (client) => drizzle(client, { casing: "snake_case" });

export const databaseName = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

// Without TLS, a password for MySQL 8 is encrypted with a key that the server has to be trusted to send.
const addressOf = (url) => ({ uri: url, allowPublicKeyRetrieval: isLoopback(url) });

function explain({ code, syscall, message }, url) {
	const { host, username } = new URL(url);
	if (code === "ER_BAD_DB_ERROR")
		return `MySQL at ${host} has no database "${databaseName(url)}": create it, or`;
	if (code?.includes("ACCESS_DENIED"))
		return `MySQL at ${host} refused the user "${username}" or the password:`;
	if (message && !syscall) return `MySQL at ${host} can't be used (${message}):`;
	return `MySQL isn't answering at ${host}: start it, or`;
}

/** Lends `work` a connection of its own, outside any pool. */
export async function withConnection(url, work) {
	const connection = await mysql.createConnection(addressOf(url)).catch((error) => {
		throw new SetupError(
			`${explain(error, url)} set DATABASE_URL to mysql://user:password@host:port/database.`,
		);
	});
	try {
		return await work(connection);
	} finally {
		await connection.end();
	}
}

async function runMigrations(connection) {
	// Held until the connection ends, so that two servers starting together take turns.
	const [[{ locked }]] = await connection.query("SELECT GET_LOCK(SHA1(DATABASE()), 600) AS locked");
	if (!locked)
		throw new SetupError("Another server is still migrating this database. Try again later.");
	// The servers' defaults refuse emoji, or take "T1" and "t1" for the same id.
	await connection.query("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_bin");
	await migrate(drizzle(connection), { migrationsFolder });
}

export async function openDatabase(url) {
	await withConnection(url, runMigrations);
	const pool = mysql.createPool({
		...addressOf(url),
		timezone: "Z",
		connectionLimit: 20,
		connectTimeout: 5000,
		trace: false,
	});
	// A connection that breaks here fails its first real query too, and is reported there.
	const ignoreOutcome = () => {};
	pool.pool.on("connection", (connection) => {
		connection.query("SET time_zone = '+00:00'", ignoreOutcome);
		// Under the default, a read made before taking a lock would hide what was written meanwhile.
		connection.query("SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED", ignoreOutcome);
	});
	return drizzleOn(pool);
}
