import { createMailer } from "./accounts/mailer.js";
import { redeemLicense } from "./billing/licenses.js";
import { runCommand, stopOnSignal } from "./command.js";
import { createLogger } from "./logger.js";
import { readSettings, SETTINGS } from "./settings.js";
import { startServer } from "./startServer.js";
import { createHttpGateway } from "./texts/httpGateway.js";

await runCommand(async (env) => {
	const settings = readSettings(SETTINGS, env);
	const logger = createLogger();
	const server = await startServer({
		settings,
		logger,
		mailer: createMailer(settings),
		smsGateway: createHttpGateway(settings),
		redeemLicense,
	});
	stopOnSignal(server.stop);
	logger.info(`Porchlight is listening on ${settings.HOST}:${settings.PORT}`);
});
