import { readdirSync, readFileSync } from "node:fs";
import { withConnection } from "../../server/database/open.js";
import { driving } from "../support/app.js";
import { expect, test } from "../support/browser.js";
import { createScratchDatabase } from "../support/databases.js";
import { startTestServer } from "../support/servers.js";

// Each folder holds a database and a device's storage as one release left them. They never change.
const RELEASES = new URL("../stored/", import.meta.url);
const MIGRATIONS = new URL("../../server/database/migrations/", import.meta.url);

const read = (path, folder) => readFileSync(new URL(path, folder), "utf8");
const asStored = (value) => (value && typeof value === "object" ? JSON.stringify(value) : value);

/** Runs only the migrations that the release had, so that the server has to run the later ones on its rows. */
const restore = (url, dump) =>
	withConnection(url, async (connection) => {
		await connection.query("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_bin");
		const { entries } = JSON.parse(read("meta/_journal.json", MIGRATIONS));
		for (const { tag } of entries.slice(0, dump.__drizzle_migrations.length)) {
			for (const statement of read(`${tag}.sql`, MIGRATIONS).split("--> statement-breakpoint"))
				await connection.query(statement);
		}
		await connection.query(
			"CREATE TABLE __drizzle_migrations (id SERIAL PRIMARY KEY, hash TEXT NOT NULL, created_at BIGINT)",
		);
		await connection.query("SET foreign_key_checks = 0");
		for (const [table, rows] of Object.entries(dump)) {
			for (const row of rows)
				await connection.query("INSERT INTO ?? (??) VALUES (?)", [
					table,
					Object.keys(row),
					Object.values(row).map(asStored),
				]);
		}
	});

for (const release of readdirSync(RELEASES)) {
	test(`what release ${release} stored opens whole`, async ({ newDevice, untilEnd }) => {
		const database = await createScratchDatabase();
		await untilEnd({ stop: database.drop });
		await restore(database.url, JSON.parse(read(`${release}/database.json`, RELEASES)));
		const { takenAt, storage } = JSON.parse(read(`${release}/device.json`, RELEASES));
		const { url } = await untilEnd(startTestServer(database.url, { now: () => takenAt }));

		const localStorage = Object.entries(storage).map(([name, value]) => ({
			name,
			value: asStored(value),
		}));
		const app = driving(
			await newDevice({ storageState: { cookies: [], origins: [{ origin: url, localStorage }] } }),
		);
		await app.page.clock.setSystemTime(takenAt);
		await app.page.route("**/restaurants/**", (route) => route.abort());
		await app.page.goto(url);
		await expect(app.text("2 changes waiting")).toBeVisible();
		await expect(app.table("T2")).toContainText("José 👍");
		await expect(app.text("5/80 seated")).toHaveCSS("color", "rgb(21, 25, 35)");

		await app.page.unroute("**/restaurants/**");
		await expect(app.group("Priya")).toContainText("Opted out of texts");
		await expect(app.text(/^4 parties this month/)).toBeVisible();
		await app.radio("Done").tap();
		await app.tap("Message José 👍");
		await expect(app.sheet.frame).toContainText(/on the list.*table is ready.*omw/);
		await app.sheet.tap("Close");
		await app.goTo("Analytics");
		await app.radio("90 days").tap();
		await expect(app.group("Seated")).toContainText("3");
		await expect(app.group("Median wait")).toContainText("10 min");
		await expect(app.group("Guests by server")).toContainText(/Ana\s*7/);
	});
}
