import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Fails unless each platform's bundle holds the app, and nothing from dev/, test/ or bench/.
for (const platform of ["web", "ios", "android"]) {
	const folder = join(process.argv[2], "_expo/static/js", platform);
	const sources = readdirSync(folder)
		.filter((file) => file.endsWith(".map"))
		.flatMap((file) => JSON.parse(readFileSync(join(folder, file))).sources);
	assert(sources.includes("/app/App.jsx"), `The ${platform} bundle does not hold the app.`);
	assert.deepEqual(
		sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
		[],
	);
	console.log(`${platform}: ${sources.length} modules, none of them tooling`);
}
