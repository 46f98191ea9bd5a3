import { DAY, MINUTE } from "@porchlight/domain/time.js";
import { issueLicense } from "../../server/billing/licenses.js";
import { expect, test } from "../support/fixtures.js";
import { startTestServer } from "../support/servers.js";
import { occurredAt, openRestaurant, refusal, workingAt } from "../support/staff.js";
import { setMonthlyUsage } from "../support/usage.js";

const tryAdding = (staff, headers) =>
	staff.attempt("POST", "/parties", { id: crypto.randomUUID(), name: "Sam", size: 2 }, headers);

test("of fifty adds at once at 99, across two processes, exactly one succeeds", async ({
	server,
	manager,
	untilEnd,
}) => {
	const elsewhere = workingAt(
		await untilEnd(startTestServer(server.databaseUrl)),
		manager.restaurant,
		manager,
	);
	await setMonthlyUsage(server.services, manager.restaurant.id, 99);
	const answers = await Promise.all(
		Array.from({ length: 50 }, (_, index) => tryAdding(index % 2 ? manager : elsewhere)),
	);
	expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(402)]);
	expect(await manager.get("/usage")).toMatchObject({ partiesAdded: 100, limit: 100 });
});

test("the count starts again at the restaurant's own midnight, by when the server hears", async ({
	server,
}) => {
	server.clock.set("2031-02-01T04:50:00Z");
	const manager = await openRestaurant(server);
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	const lastMonth = server.clock.now();
	expect(await tryAdding(manager)).toMatchObject(refusal(402, "monthly_limit"));
	server.clock.advance(10 * MINUTE);
	expect(await tryAdding(manager, occurredAt(lastMonth))).toMatchObject({ status: 200 });
	expect(await manager.get("/usage")).toMatchObject({ month: "2031-02", partiesAdded: 1 });

	await manager.patch("/", { timeZone: "Pacific/Honolulu" });
	expect(await manager.get("/usage")).toMatchObject({ month: "2031-01", partiesAdded: 100 });
});

test("one licensed device lifts the limit for all, and expiry brings it back", async ({
	server,
	manager,
}) => {
	const host = await manager.hire("host");
	const key = await issueLicense(server.services.db, 1);
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	const asTyped = ` ${key.toLowerCase().replaceAll("-", " ")} `;
	expect(await manager.post("/subscription", { key: asTyped })).toMatchObject({
		tier: "unlimited",
	});
	expect(await tryAdding(host)).toMatchObject({ status: 200 });

	server.clock.advance(32 * DAY);
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	expect(await tryAdding(host)).toMatchObject({ status: 402 });
	expect(await manager.get("/subscription")).toMatchObject({ tier: "starter" });
});

test("a key works once, also when two restaurants race for it", async ({ server, manager }) => {
	const key = await issueLicense(server.services.db, 12);
	const racers = [manager, await openRestaurant(server)];
	const answers = await Promise.all(
		racers.map((racer) => racer.attempt("POST", "/subscription", { key })),
	);
	expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("a second key adds to the first, and restore moves the license to this device", async ({
	server,
}) => {
	server.clock.set("2031-01-10T17:00:00Z");
	const manager = await openRestaurant(server);
	const newTablet = await manager.hire("manager");
	expect(await newTablet.attempt("POST", "/subscription/restore")).toMatchObject(
		refusal(409, "no_license"),
	);
	for (const months of [12, 1])
		await manager.post("/subscription", { key: await issueLicense(server.services.db, months) });
	expect(await newTablet.post("/subscription/restore")).toMatchObject({
		tier: "unlimited",
		subscriptionExpiresAt: expect.stringContaining("2032-02-10T17"),
	});
	expect(await manager.get("/subscription")).toMatchObject({ tier: "starter" });
});

test("the server does not take a device's word for its tier", async ({ manager }) => {
	const claim = {
		trainingDone: true,
		tier: "unlimited",
		subscriptionExpiresAt: "2099-01-01T00:00:00Z",
	};
	expect(await manager.patch("/device", claim)).toMatchObject({
		trainingDone: true,
		tier: "starter",
		subscriptionExpiresAt: null,
	});
});
