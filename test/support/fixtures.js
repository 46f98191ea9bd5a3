import { test as base } from "@playwright/test";
import { createScratchDatabase, emptyDatabase } from "./databases.js";
import { startTestServer } from "./servers.js";
import { clientFor, openRestaurant } from "./staff.js";
import { startTablet } from "./tablet.js";

export { expect } from "@playwright/test";

export const test = base.extend({
	workerDatabase: [
		async ({}, provide) => {
			const database = await createScratchDatabase();
			await provide(database.url);
			await database.drop();
		},
		{ scope: "worker" },
	],

	async databaseUrl({ workerDatabase }, provide) {
		await emptyDatabase(workerDatabase);
		await provide(workerDatabase);
	},

	/** Takes anything with a `stop`, and stops it when the test ends, newest first. */
	async untilEnd({ databaseUrl: _outlivesThese }, provide) {
		const running = [];
		await provide(async (starting) => {
			const started = await starting;
			running.unshift(started);
			return started;
		});
		for (const started of running) await started.stop();
	},

	server: async ({ databaseUrl, untilEnd }, provide) =>
		provide(await untilEnd(startTestServer(databaseUrl))),
	newTablet: ({ server, manager, untilEnd }, provide) =>
		provide(async (options) =>
			untilEnd(startTablet(server, await manager.hire("manager"), options)),
		),
	tablet: async ({ newTablet }, provide) => provide(await newTablet()),
	visitor: ({ server }, provide) => provide(clientFor(server.url)),
	manager: async ({ server }, provide) => provide(await openRestaurant(server)),
});
