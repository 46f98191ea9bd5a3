import { readSettings, SETTINGS } from "../../server/settings.js";
import { createHttpGateway } from "../../server/texts/httpGateway.js";
import { expect, test as base } from "../support/fixtures.js";
import {
	startHttpGateway,
	startTestServer,
	testEnvironment,
	WEBHOOK_SECRET,
} from "../support/servers.js";
import { clientFor, openRestaurant, SAM_PHONE } from "../support/staff.js";

const AWKWARD = 'José & "李" = {to} 100% 👍';

const test = base.extend({
	provider: async ({ untilEnd }, provide) => provide(await untilEnd(startHttpGateway())),
	gatewayWith: ({ provider, databaseUrl }, provide) =>
		provide(async (env) =>
			createHttpGateway(
				readSettings(
					SETTINGS,
					await testEnvironment(databaseUrl, { SMS_URL: provider.url, ...env }),
				),
			),
		),
});

test("by default it posts JSON and reads the id", async ({ provider, gatewayWith }) => {
	const gateway = await gatewayWith({ SMS_AUTHORIZATION: "Bearer key" });
	expect(await gateway.send(SAM_PHONE, AWKWARD)).toBe("text-1");
	const [{ headers, body }] = provider.requests;
	expect([headers.authorization, JSON.parse(body)]).toEqual([
		"Bearer key",
		{ to: SAM_PHONE, body: AWKWARD },
	]);
});

test("settings shape it for a form-posting provider", async ({ provider, gatewayWith }) => {
	provider.answer = (response) => response.end('{"sid":"SM1"}');
	const SMS_FIELDS = '{"From":"+12025550100","To":"{to}","Body":"{body}"}';
	const gateway = await gatewayWith({ SMS_ENCODING: "form", SMS_ID_FIELD: "sid", SMS_FIELDS });
	expect(await gateway.send(SAM_PHONE, AWKWARD)).toBe("SM1");
	expect(Object.fromEntries(new URLSearchParams(provider.requests[0].body))).toEqual({
		From: "+12025550100",
		To: SAM_PHONE,
		Body: AWKWARD,
	});
});

test("a form-posting provider's reply comes in under its own field names", async ({
	databaseUrl,
	untilEnd,
}) => {
	const server = await untilEnd(
		startTestServer(databaseUrl, { env: { SMS_INBOUND_FIELDS: "From, Body, MessageSid" } }),
	);
	const manager = await openRestaurant(server);
	const sam = await manager.addParty("Sam", { phone: SAM_PHONE });
	const form = String(new URLSearchParams({ From: SAM_PHONE, Body: AWKWARD, MessageSid: "SM2" }));
	await clientFor(server.url, WEBHOOK_SECRET).post("/sms/inbound", form, {
		"Content-Type": "application/x-www-form-urlencoded",
	});
	expect((await manager.thread(sam)).at(-1)).toMatchObject({ body: AWKWARD, providerId: "SM2" });
});

for (const [what, answer, outcome] of [
	[
		"a 400",
		(response) => response.writeHead(400).end(),
		{ failure: "rejected", retryAfterMs: undefined },
	],
	[
		"a 429",
		(response) => response.writeHead(429, { "Retry-After": 7 }).end(),
		{ retryAfterMs: 7000 },
	],
	["a 502", (response) => response.writeHead(502).end(), { failure: "unconfirmed" }],
	["a dropped connection", (response) => response.destroy(), { failure: "unconfirmed" }],
]) {
	test(`${what} is told apart`, async ({ provider, gatewayWith }) => {
		provider.answer = answer;
		await expect((await gatewayWith()).send(SAM_PHONE, "Hi")).rejects.toMatchObject(outcome);
	});
}
