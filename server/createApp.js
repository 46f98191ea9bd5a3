import { fileURLToPath } from "node:url";
import compression from "compression";
import { sql } from "drizzle-orm";
import express from "express";
import helmet from "helmet";
import { accountRoutes } from "./accounts/routes.js";
import { billingRoutes } from "./billing/routes.js";
import { guestPages } from "./guests/pages.js";
import { guestRoutes } from "./guests/routes.js";
import { historyRoutes } from "./history/routes.js";
import { answerErrors, noSuchRoute } from "./http/errors.js";
import { createGuards } from "./http/guards.js";
import { jsonBodies } from "./http/input.js";
import { liveRoutes } from "./live/routes.js";
import { restaurantRoutes } from "./restaurants/routes.js";
import { staffRoutes } from "./staff/routes.js";
import { webhookRoutes } from "./texts/routes.js";

const API = [
	accountRoutes,
	restaurantRoutes,
	liveRoutes,
	staffRoutes,
	billingRoutes,
	historyRoutes,
	guestRoutes,
];

function neverStored(_request, response, next) {
	response.set("Cache-Control", "no-store");
	next();
}

// The export puts a hash of each bundle's and font's contents in its name.
function cacheByName(response, path) {
	response.set(
		"Cache-Control",
		/[0-9a-f]{32}[^/]*$/.test(path) ? "max-age=31536000, immutable" : "no-cache",
	);
}

const filesIn = (folder) =>
	express.static(fileURLToPath(new URL(folder, import.meta.url)), { setHeaders: cacheByName });

export function createApp(services) {
	const { settings, db, logger, extraRoutes } = services;
	const app = express();
	app.set("trust proxy", settings.TRUST_PROXY ?? false);
	// Upgrading requests would break a server that tablets reach by plain http on their own network.
	app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
	app.use(compression(), neverStored);
	if (extraRoutes) app.use(extraRoutes(services));

	app.get("/health", async (_request, response) => {
		await db.execute(sql`select 1`);
		response.json({ ok: true });
	});
	app.use(webhookRoutes(services), guestPages(services));

	const guards = createGuards(services);
	app.use(jsonBodies, ...API.map((routes) => routes({ ...services, ...guards })));

	app.use(filesIn("public"), filesIn("../dist"));
	app.use(noSuchRoute, answerErrors(logger));
	return app;
}
