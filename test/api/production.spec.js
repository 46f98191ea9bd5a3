import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { FAKE_LICENSE_KEY } from "../../dev/fakeLicense.js";
import { expect, test as base } from "../support/fixtures.js";
import { gate } from "../support/gate.js";
import { startMailbox } from "../support/mailbox.js";
import {
	freePort,
	startHttpGateway,
	startProductionServer,
	testEnvironment,
	WEBHOOK_SECRET,
} from "../support/servers.js";
import { clientFor, occurredAt, openRestaurant, refusal, SAM_PHONE } from "../support/staff.js";
import { startWire } from "../support/wire.js";

const npm = (args, env) => promisify(execFile)("npm", args, { env: { ...process.env, ...env } });

const test = base.extend({
	mailbox: async ({ untilEnd }, provide) => provide(await untilEnd(startMailbox())),
	gateway: async ({ untilEnd }, provide) => provide(await untilEnd(startHttpGateway())),
	env: async ({ databaseUrl, mailbox, gateway }, provide) =>
		provide(await testEnvironment(databaseUrl, { SMTP_URL: mailbox.url, SMS_URL: gateway.url })),
	start: ({ env, mailbox, untilEnd }, provide) =>
		provide(async (overrides) => ({
			...(await untilEnd(startProductionServer({ ...env, ...overrides }))),
			codes: mailbox.codes,
		})),
});

test("the main job works with real parts only, and is all there after a restart", async ({
	start,
	gateway,
}) => {
	const server = await start();
	const manager = await openRestaurant(server);
	const table = await manager.addTable("T1");
	const sam = await manager.addParty("Sam", { size: 3, phone: "202-555-0143" });
	await manager.post(`/parties/${sam}/notify`);
	await expect
		.poll(() => manager.thread(sam))
		.toMatchObject([{ providerId: "text-1" }, { providerId: "text-2" }]);
	await clientFor(server.url, WEBHOOK_SECRET).post("/sms/inbound", {
		from: SAM_PHONE,
		body: "omw",
	});
	expect(await manager.party(sam)).toMatchObject({ status: "confirmed" });
	await manager.seat(sam, table);
	const before = await manager.snapshot();
	expect(before.tables).toMatchObject([{ state: "seated", guestCount: 3 }]);

	expect(await server.stop()).toBe(0);
	await start();
	expect(await manager.snapshot()).toEqual({ ...before, serverTime: expect.any(String) });
	expect(gateway.requests).toHaveLength(2);
});

test("npm start names every missing or malformed setting, and exits", async ({ env }) => {
	const broken = {
		...env,
		APP_SECRET: "short",
		SMS_URL: "",
		SMS_COUNTRIES: "USA",
		PUBLIC_URL: "https://wait.example.com",
	};
	const { code, stderr } = await npm(["start"], broken).catch((error) => error);
	expect(code).toBe(1);
	expect(stderr.match(/^\w+ is \w+/gm)).toEqual([
		"APP_SECRET is malformed",
		"SMS_URL is missing",
		"SMS_COUNTRIES is malformed",
		"TRUST_PROXY is missing",
	]);
});

test("it redeems a key from npm run license, and refuses the fake Billing's", async ({
	start,
	env,
}) => {
	const manager = await openRestaurant(await start());
	expect(await manager.attempt("POST", "/subscription", { key: FAKE_LICENSE_KEY })).toMatchObject(
		refusal(400, "bad_input"),
	);
	const { stdout } = await npm(["run", "license", "--", "--months", "12"], env);
	expect(
		await manager.post("/subscription", { key: stdout.trim().split("\n").at(-1) }),
	).toMatchObject({ tier: "unlimited" });
});

test("a process in another time zone files parties under the restaurant's hour", async ({
	start,
}) => {
	const manager = await openRestaurant(await start({ TZ: "Pacific/Auckland" }), {
		timeZone: "Asia/Kolkata",
	});
	const addedAt = `${new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 10)}T13:45:00.000Z`;
	await manager.addParty("Sam", {}, occurredAt(addedAt));
	expect((await manager.get("/stats")).byHour[19]).toMatchObject({ parties: 1 });
});

for (const signal of ["SIGKILL", "SIGTERM"]) {
	test(`after ${signal} under load, every acknowledged write is there`, async ({ start }) => {
		const server = await start();
		const manager = await openRestaurant(server);
		const acknowledged = [];
		let stopping;
		async function addUntilItIsGone() {
			for (let id; (id = await manager.addParty("Sam").catch(() => null));) {
				if (acknowledged.push(id) === 40) stopping = server.stop(signal);
			}
		}
		await Promise.all(Array.from({ length: 8 }, addUntilItIsGone));
		await stopping;

		await start();
		const { parties, usage } = await manager.snapshot();
		expect(parties.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
		expect(usage.partiesAdded).toBe(signal === "SIGTERM" ? acknowledged.length : parties.length);
	});
}

test("SIGTERM waits for a text that is on its way", async ({ start, gateway }) => {
	const server = await start();
	const manager = await openRestaurant(server);
	const slow = gate();
	gateway.answer = (response) => slow.pass().then(() => response.end('{"id":"late"}'));
	const sam = await manager.addParty("Sam", { phone: SAM_PHONE });
	await slow.reached;
	const stopping = server.stop();
	await expect.poll(() => manager.snapshot().catch(() => "closed")).toBe("closed");
	slow.open();
	expect(await stopping).toBe(0);
	await start();
	expect(await manager.thread(sam)).toMatchObject([{ status: "sent", providerId: "late" }]);
});

test("with MySQL away it answers 503, logs nothing personal, and recovers by itself", async ({
	start,
	env,
	untilEnd,
}) => {
	const wire = await untilEnd(startWire(env.DATABASE_URL));
	const server = await start({ DATABASE_URL: wire.url });
	const visitor = clientFor(server.url);
	const manager = await openRestaurant(server);
	const { linkToken } = await manager.party(
		await manager.addParty("Zebediah", { phone: SAM_PHONE }),
	);

	wire.cut();
	const away = refusal(503, "unavailable");
	expect(
		await manager.attempt("POST", "/parties", { id: "late", name: "Zebediah", size: 2 }),
	).toMatchObject(away);
	expect(
		await visitor.attempt("POST", `/sms/inbound?token=${WEBHOOK_SECRET}`, {
			from: SAM_PHONE,
			body: "parking",
		}),
	).toMatchObject(away);
	expect(await visitor.attempt("POST", "/auth/code", { email: manager.email })).toMatchObject(away);
	expect(await visitor.attempt("POST", `/p/${linkToken}/confirm`)).toMatchObject(away);
	expect(await visitor.attempt("GET", "/health")).toMatchObject(away);
	expect(await visitor.attempt("GET", `/p/${linkToken}`)).toMatchObject({
		status: 503,
		body: expect.stringContaining("Try again"),
	});

	wire.mend();
	await manager.addParty("Priya");
	expect((await manager.snapshot()).parties).toHaveLength(2);
	expect(server.output()).toContain("Request failed");
	for (const secret of [
		"Zebediah",
		"5550143",
		"parking",
		linkToken,
		manager.token,
		manager.email,
		WEBHOOK_SECRET,
	]) {
		expect(server.output()).not.toContain(secret);
	}
});

test("with the mail server down, sign-in says so", async ({ start }) => {
	const server = await start({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
	expect(
		await clientFor(server.url).attempt("POST", "/auth/code", { email: "ana@example.com" }),
	).toMatchObject(
		refusal(503, "unavailable", { message: expect.stringContaining("couldn't be mailed") }),
	);
});
