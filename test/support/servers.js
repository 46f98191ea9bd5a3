import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import getPort, { portNumbers } from "get-port";
import { redeemLicense } from "../../server/billing/licenses.js";
import { createLogger } from "../../server/logger.js";
import { readSettings, SETTINGS } from "../../server/settings.js";
import { startServer } from "../../server/startServer.js";
import { createFakeSmsGateway } from "./fakeSmsGateway.js";

export const WEBHOOK_SECRET = "test-hook";

/** Below the range that the system hands out, and apart for each worker, so that none is taken meanwhile. */
export function freePort() {
	const first = 20_000 + (Number(process.env.TEST_PARALLEL_INDEX ?? 23) % 24) * 500;
	return getPort({ host: "127.0.0.1", port: portNumbers(first, first + 499) });
}

export async function testEnvironment(DATABASE_URL, overrides) {
	const port = await freePort();
	return {
		DATABASE_URL,
		HOST: "127.0.0.1",
		PORT: String(port),
		PUBLIC_URL: `http://127.0.0.1:${port}`,
		APP_SECRET: "a secret that only tests use, 32+ long",
		SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
		MAIL_FROM: "porchlight@example.com",
		SMS_URL: `http://127.0.0.1:${await freePort()}`,
		SMS_WEBHOOK_SECRET: WEBHOOK_SECRET,
		SMS_COUNTRIES: "US,CA,GB",
		...overrides,
	};
}

/** The real server, in this process, with a fake gateway and mailer and a clock that can be moved. */
export async function startTestServer(databaseUrl, { env, ...world } = {}) {
	const settings = readSettings(SETTINGS, await testEnvironment(databaseUrl, env));
	const url = settings.PUBLIC_URL;
	const sms = createFakeSmsGateway({ url, secret: WEBHOOK_SECRET });
	const [codes, logs] = [[], []];
	let offset = 0;
	const clock = {
		now: () => new Date(Date.now() + offset).toISOString(),
		ago: (ms) => new Date(Date.now() + offset - ms).toISOString(),
		advance: (ms) => (offset += ms),
		set: (time) => (offset = Date.parse(time) - Date.now()),
	};
	const mailer = { sendCode: async (email, code) => codes.push({ email, code }) };
	const logger = createLogger({ write: (line) => logs.push(line) });
	const server = await startServer({
		settings,
		logger,
		mailer,
		smsGateway: sms,
		redeemLicense,
		now: clock.now,
		...world,
	});
	await server.services.housekeeping.wake();
	return { ...server, url, databaseUrl, sms, mailer, codes, logs, clock };
}

/** Starts a program, and resolves once it has printed `readyText`. */
export async function startProcess(command, args, { env, readyText }) {
	const child = spawn(command, args, { env: { ...process.env, ...env } });
	const exited = once(child, "exit");
	let output = "";
	await new Promise((resolve, reject) => {
		for (const stream of [child.stdout, child.stderr]) {
			stream.on("data", (chunk) => (output += chunk).includes(readyText) && resolve());
		}
		exited.then(
			() => reject(new Error(`${command} ended before it was ready:\n${output}`)),
			reject,
		);
	});
	async function stop(signal = "SIGTERM") {
		child.kill(signal);
		return (await exited)[0];
	}
	return { child, stop, output: () => output };
}

/** What `npm start` runs. */
export async function startProductionServer(env) {
	const server = await startProcess(process.execPath, ["server/index.js"], {
		env,
		readyText: "listening",
	});
	return { ...server, url: env.PUBLIC_URL };
}

/** An HTTP text gateway on loopback. `answer` may be replaced, to make it misbehave. */
export async function startHttpGateway() {
	const gateway = {
		requests: [],
		answer: (response) => response.end(`{"id":"text-${gateway.requests.length}"}`),
	};
	const server = createServer(async (request, response) => {
		const { method, url, headers } = request;
		gateway.requests.push({ method, url, headers, body: await text(request).catch(() => "") });
		gateway.answer(response);
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	return Object.assign(gateway, {
		url: `http://127.0.0.1:${server.address().port}`,
		stop: () => server.close().closeAllConnections(),
	});
}
