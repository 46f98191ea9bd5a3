import { parseArgs } from "node:util";
import { issueLicense } from "./billing/licenses.js";
import { runCommand, SetupError } from "./command.js";
import { openDatabase } from "./database/open.js";
import { readSettings, SETTINGS } from "./settings.js";

await runCommand(async (env) => {
	const { values } = parseArgs({ options: { months: { type: "string" } }, strict: false });
	if (!/^[1-9]\d{0,2}$/.test(values.months)) {
		throw new SetupError("Say how long the license runs: npm run license -- --months 12");
	}
	const { DATABASE_URL } = readSettings({ DATABASE_URL: SETTINGS.DATABASE_URL }, env);
	const db = await openDatabase(DATABASE_URL);
	const key = await issueLicense(db, Number(values.months));
	await db.$client.end();
	console.log(`This key works once, and runs for ${values.months} month(s) from then:\n${key}`);
});
