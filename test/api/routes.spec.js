import { expect, test } from "../support/fixtures.js";
import { WEBHOOK_SECRET } from "../support/servers.js";
import { clientFor, openRestaurant, refusal } from "../support/staff.js";

const inRestaurant = (routes) =>
	routes.map((route) => route.replace(" ", " /restaurants/:restaurantId"));

// Every route has to be listed here, under who may call it.
const ACCESS = {
	anyone: [
		"GET /health",
		"POST /auth/code",
		"POST /auth/verify",
		"GET /public/:slug",
		"POST /public/:slug/code",
		"POST /public/:slug/join",
		"GET /r/:slug",
		"GET /r/:slug/manifest",
		"GET /r/:slug/sign",
	],
	linkHolder: ["GET /p/:token", "POST /p/:token/confirm", "POST /p/:token/cancel"],
	gateway: ["POST /sms/inbound", "GET /sms/inbound", "POST /sms/status", "GET /sms/status"],
	signedIn: ["POST /auth/sign-out", "POST /auth/sign-out-others", "GET /me", "POST /restaurants"],
	host: inRestaurant([
		"GET /snapshot",
		"PATCH /",
		"PATCH /device",
		"GET /usage",
		"POST /tables/:tableId/state",
		"POST /parties",
		"PATCH /parties/:partyId",
		"POST /messages/:messageId/retry",
		...["notify", "remove", "restore", "seat", "move", "messages", "read"].map(
			(verb) => `POST /parties/:partyId/${verb}`,
		),
	]),
	manager: inRestaurant([
		"POST /rooms",
		"PATCH /rooms/:roomId",
		"DELETE /rooms/:roomId",
		"POST /tables",
		"PATCH /tables",
		"PATCH /tables/:tableId",
		"DELETE /tables/:tableId",
		"POST /servers",
		"PATCH /servers/:serverId",
		"POST /shifts",
		"PATCH /shifts/:shiftId",
		"POST /shifts/:shiftId/end",
		"PUT /rotation",
		"GET /members",
		"POST /members",
		"PATCH /members/:memberId",
		"DELETE /members/:memberId",
		"GET /subscription",
		"POST /subscription",
		"POST /subscription/restore",
		"GET /stats",
	]),
};

const routesIn = (router) =>
	router.stack.flatMap(({ route, handle }) => {
		if (route)
			return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
		return handle.stack ? routesIn(handle) : [];
	});

function call(client, route, restaurant, body = {}, headers) {
	const [method, pattern] = route.split(" ");
	const path = pattern
		.replace(":restaurantId", restaurant.id)
		.replace(":slug", restaurant.publicSlug)
		.replace(/:\w+/, "some-id");
	return client.attempt(method, path, method === "GET" ? undefined : body, headers);
}

test("every route has a rule, and refuses those whom it should", async ({
	server,
	visitor,
	manager,
}) => {
	expect(routesIn(server.app.router).sort()).toEqual(Object.values(ACCESS).flat().sort());

	const rival = await openRestaurant(server);
	const host = await manager.hire("host");
	const expectEach = async (routes, client, answer) => {
		for (const route of routes)
			expect(await call(client, route, manager.restaurant), route).toMatchObject(answer);
	};
	const forStaff = [...ACCESS.host, ...ACCESS.manager];
	await expectEach([...ACCESS.signedIn, ...forStaff], visitor, refusal(401, "signed_out"));
	await expectEach(forStaff, rival.account, refusal(404, "not_a_member"));
	await expectEach(ACCESS.manager, host.account, refusal(403, "wrong_role"));
	await expectEach(ACCESS.gateway, manager.account, refusal(401, "wrong_secret"));
	await expectEach(ACCESS.linkHolder, manager.account, { status: 404 });
	for (const route of ACCESS.host) {
		expect([401, 403], route).not.toContain(
			(await call(host.account, route, manager.restaurant)).status,
		);
	}
});

const FIELDS =
	"id email code name size phone from body status state tableId shiftIds tableIds label add role key trainingDone".split(
		" ",
	);
const withEveryField = (value) => Object.fromEntries(FIELDS.map((field) => [field, value]));

test("every route answers wrong types, broken JSON and oversized input with a 4xx", async ({
	server,
	manager,
}) => {
	const writes = routesIn(server.app.router).filter((route) => !/^GET|sign-out/.test(route));
	for (const route of writes) {
		const client = ACCESS.gateway.includes(route)
			? clientFor(server.url, WEBHOOK_SECRET)
			: manager.account;
		const send = (body) => call(client, route, manager.restaurant, body);
		expect(await send('{"name": '), route).toMatchObject(refusal(400, "bad_input"));
		expect(await send({ name: "x".repeat(300_000) }), route).toMatchObject(
			refusal(413, "too_large"),
		);
		for (const body of [[], withEveryField({ a: 1 }), withEveryField([[]]), withEveryField(null)]) {
			const answer = await send(body);
			expect([400, 404, 409], route).toContain(answer.status);
			expect(answer.body.error, route).toMatchObject({
				code: expect.any(String),
				message: expect.any(String),
			});
		}
	}
	expect(server.logs).toEqual([]);
});

test("malformed addresses, headers and formats are refused in the usual form", async ({
	visitor,
	manager,
}) => {
	const badInput = refusal(400, "bad_input");
	expect(await visitor.attempt("GET", "/public/%E0%A4%A")).toMatchObject(badInput);
	expect(await visitor.attempt("GET", "/nowhere")).toMatchObject(refusal(404, "not_found"));
	expect(await manager.attempt("GET", "/stats?days=8")).toMatchObject(badInput);
	for (const headers of [
		{ "Content-Type": "text/plain" },
		{ "Occurred-At": "yesterday" },
		{ "Occurred-At": "0001-01-01T00:00:00Z" },
		{ "Occurred-At": "2027-01-01T00:00:00+99:99" },
		{ "Idempotency-Key": "x".repeat(100) },
	]) {
		expect(await manager.attempt("PATCH", "/", { listOpen: false }, headers)).toMatchObject(
			badInput,
		);
	}
});
