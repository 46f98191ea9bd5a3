import { once } from "node:events";
import { createServer } from "node:http";
import { createCodes } from "./accounts/codes.js";
import { createSessions } from "./accounts/sessions.js";
import { SetupError } from "./command.js";
import { createApp } from "./createApp.js";
import { createAllowances } from "./database/allowances.js";
import { openDatabase } from "./database/open.js";
import { startHousekeeping } from "./history/housekeeping.js";
import { createLiveData } from "./live/liveData.js";
import { createSockets } from "./live/sockets.js";
import { startOutbox } from "./texts/outbox.js";
import { createTextSender } from "./texts/textSender.js";

const systemTime = () => new Date().toISOString();

/**
 * Runs Porchlight in the world that it is handed: `settings`, a `logger`, a `mailer`, an
 * `smsGateway` and `redeemLicense`, and optionally a clock (`now`) and `extraRoutes`.
 */
export async function startServer(world) {
	const { settings } = world;
	const services = { now: systemTime, ...world, db: await openDatabase(settings.DATABASE_URL) };
	services.allowances = createAllowances(services);
	services.codes = createCodes(services);
	services.sessions = createSessions(services);
	services.sockets = createSockets(services);
	services.sendText = createTextSender(services);
	services.live = createLiveData(services, (restaurantId, event) => {
		services.sockets.announce(restaurantId, event);
		if (event.changes.messages?.some(({ status }) => status === "queued")) services.outbox.wake();
	});

	const app = createApp(services);
	const httpServer = createServer(app);
	services.sockets.attach(httpServer);
	await once(httpServer.listen(settings.PORT, settings.HOST), "listening").catch(({ code }) => {
		throw new SetupError(
			`Can't listen on ${settings.HOST}:${settings.PORT} (${code}). Set HOST and PORT.`,
		);
	});
	services.outbox = startOutbox(services);
	services.housekeeping = startHousekeeping(services);

	async function stop() {
		// Requests in flight finish, and their connections are not kept open for more.
		httpServer.keepAliveTimeout = 1;
		httpServer.prependListener("request", (_request, response) =>
			response.setHeader("Connection", "close"),
		);
		await services.sockets.close();
		await Promise.all([services.outbox.stop(), services.housekeeping.stop()]);
		await services.db.$client.end();
	}

	return { app, services, stop };
}
