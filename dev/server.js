import { COUNTRIES } from "@porchlight/domain/phone.js";
import { createMailer } from "../server/accounts/mailer.js";
import { redeemLicense } from "../server/billing/licenses.js";
import { databaseName } from "../server/database/open.js";
import { createLogger } from "../server/logger.js";
import { readSettings, SETTINGS } from "../server/settings.js";
import { startServer } from "../server/startServer.js";
import { configuredDatabaseUrl, createDatabase, databaseUrl } from "../test/support/databases.js";
import { createFakeSmsGateway } from "../test/support/fakeSmsGateway.js";
import { startMailbox } from "../test/support/mailbox.js";
import { freshenDemo } from "./demo/freshenDemo.js";
import { FAKE_LICENSE_KEY } from "./fakeLicense.js";
import { devRoutes } from "./page/routes.js";

const FAKE_LICENSE_MONTHS = 12;

/** The server's dev entry: the real server on a real MySQL, with stand-ins for all else outside it. */
export async function startDevServer({ host, apiPort, appPort }) {
	const DATABASE_URL = databaseUrl(databaseName(configuredDatabaseUrl()) || "porchlight_dev");
	await createDatabase(DATABASE_URL);

	const url = `http://${host === "0.0.0.0" ? "127.0.0.1" : host}:${apiPort}`;
	const mailbox = await startMailbox(({ email, code }) =>
		console.log(`Sign-in code for ${email}: ${code}`),
	);
	const settings = readSettings(SETTINGS, {
		DATABASE_URL,
		HOST: host,
		PORT: apiPort,
		PUBLIC_URL: url,
		APP_SECRET: "only for development, and no secret at all",
		SMTP_URL: mailbox.url,
		MAIL_FROM: "porchlight@demo.example",
		SMS_URL: url,
		SMS_WEBHOOK_SECRET: "dev-hook",
		SMS_COUNTRIES: COUNTRIES.join(),
	});

	const server = await startServer({
		settings,
		logger: createLogger(),
		mailer: createMailer(settings),
		smsGateway: createFakeSmsGateway({ url, secret: settings.SMS_WEBHOOK_SECRET }),
		redeemLicense: (tx, key, now) =>
			key === FAKE_LICENSE_KEY ? FAKE_LICENSE_MONTHS : redeemLicense(tx, key, now),
		extraRoutes: (services) => devRoutes(services, { mailbox, appPort }),
	});
	await freshenDemo(server.services);
	return { stop: () => Promise.all([server.stop(), mailbox.stop()]) };
}
