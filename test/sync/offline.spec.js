import { waitMinutes } from "@porchlight/domain/parties.js";
import { DAY, HOUR, MINUTE } from "@porchlight/domain/time.js";
import { countUnsavedActions, expireGuestData } from "../../services/sync/deviceStorage.js";
import { expect, test } from "../support/fixtures.js";
import { openRestaurant, phoneNumber, SAM_PHONE, signIn } from "../support/staff.js";
import { setMonthlyUsage } from "../support/usage.js";

async function reconnect(tablet) {
	await tablet.setConnected(true);
	await tablet.drained();
}

async function oneTableAndTwoParties(manager, tablets) {
	const ids = [
		await manager.addTable("T1"),
		await manager.addParty("Sam"),
		await manager.addParty("Priya", { size: 3 }),
	];
	for (const tablet of tablets) await tablet.until(({ view }) => view.parties.length === 2);
	return ids;
}

test("a party added, notified and seated offline has the right wait and gets no stale text", async ({
	server,
	manager,
	tablet,
}) => {
	const tableId = await manager.addTable("T1");
	await tablet.until(({ view }) => view.tables.length);
	await tablet.setConnected(false);
	const partyId = tablet.addParty("Sam", { phone: SAM_PHONE });
	tablet.addParty("Priya", { phone: phoneNumber(1) });
	server.clock.advance(20 * MINUTE);
	tablet.act("notifyParty", { partyId });
	server.clock.advance(5 * MINUTE);
	tablet.act("seatParty", { partyId, tableId });
	server.clock.advance(15 * MINUTE);
	await reconnect(tablet);

	expect(Math.round(waitMinutes(await manager.party(partyId)))).toBe(25);
	expect(await manager.thread(partyId)).toMatchObject([
		{ failure: "overtaken" },
		{ failure: "overtaken" },
	]);
	await expect.poll(() => server.sms.sent).toMatchObject([{ to: phoneNumber(1) }]);
});

test("a number corrected offline is the only one that is texted", async ({
	server,
	manager,
	tablet,
}) => {
	await tablet.setConnected(false);
	const partyId = tablet.addParty("Sam", { phone: phoneNumber(1) });
	tablet.act("editParty", { partyId, phone: SAM_PHONE });
	await reconnect(tablet);
	await expect
		.poll(() => manager.thread(partyId))
		.toMatchObject([{ status: "failed" }, { status: "sent" }]);
	expect(server.sms.sent).toMatchObject([{ to: SAM_PHONE }]);
});

for (const hours of [-1, 1]) {
	test(`a tablet whose clock is ${hours} hour off gives the server's time, also after a restart`, async ({
		server,
		manager,
		newTablet,
	}) => {
		const tablet = await newTablet({
			deviceTime: () => Date.parse(server.clock.now()) + hours * HOUR,
		});
		await expect.poll(() => tablet.storage.items.size).toBe(1);
		await tablet.setConnected(false);
		await tablet.restart();
		const sam = tablet.addParty("Sam");
		server.clock.advance(30 * MINUTE);
		await reconnect(tablet);
		expect(
			Math.round(waitMinutes({ ...(await manager.party(sam)), seatedAt: server.clock.now() })),
		).toBe(30);
	});
}

test("a cold start days later, still offline, has the floor and the queue", async ({
	server,
	manager,
	tablet,
}) => {
	const [tableId, sam] = await oneTableAndTwoParties(manager, [tablet]);
	await expect.poll(() => [...tablet.storage.items.values()].join()).toContain("Priya");
	await tablet.setConnected(false);
	tablet.act("seatParty", { partyId: sam, tableId });
	await expect.poll(() => countUnsavedActions(tablet.storage)).toBe(1);
	server.clock.advance(3 * DAY);
	await tablet.restart();
	tablet.act("editTable", { tableId, label: "Window" });
	expect(tablet.view().tables).toMatchObject([{ label: "Window", currentPartyId: sam }]);
	await reconnect(tablet);
	expect(await manager.table(tableId)).toMatchObject({ label: "Window", currentPartyId: sam });
});

test("two connected tablets race for a table: the second is refused and rolls back", async ({
	manager,
	newTablet,
}) => {
	const tablets = [await newTablet(), await newTablet()];
	const [tableId, ...parties] = await oneTableAndTwoParties(manager, tablets);
	tablets.forEach((tablet, index) => tablet.act("seatParty", { partyId: parties[index], tableId }));
	for (const tablet of tablets) await tablet.drained();
	expect(tablets.flatMap(({ told }) => told)).toMatchObject([
		{ refusal: { code: "table_not_open" } },
	]);
	const truth = await manager.snapshot();
	expect(truth.parties.map(({ status }) => status).sort()).toEqual(["seated", "waiting"]);
	for (const tablet of tablets)
		await expect.poll(() => tablet.view().parties).toEqual(truth.parties);
});

for (const order of ["earlier", "later"]) {
	test(`two offline tablets seat one table, and the ${order} tap arrives first`, async ({
		server,
		manager,
		newTablet,
	}) => {
		const tablets = [await newTablet(), await newTablet()];
		const [tableId, ...parties] = await oneTableAndTwoParties(manager, tablets);
		for (const [index, tablet] of tablets.entries()) {
			await tablet.setConnected(false);
			tablet.act("seatParty", { partyId: parties[index], tableId });
			server.clock.advance(MINUTE);
		}
		for (const tablet of order === "earlier" ? tablets : tablets.toReversed())
			await reconnect(tablet);
		expect(await manager.snapshot()).toMatchObject({
			tables: [{ currentPartyId: parties[1], guestCount: 3 }],
			parties: [{ status: "seated" }, { status: "seated" }],
		});
		expect(tablets.flatMap(({ told }) => told)).toMatchObject([{ kind: "notice" }]);
	});
}

test("party 101 is set aside with what depended on it, through a restart, until it is retried", async ({
	server,
	manager,
	tablet,
}) => {
	const [tableId, sam] = await oneTableAndTwoParties(manager, [tablet]);
	await tablet.setConnected(false);
	const partyId = tablet.addParty("Late", { phone: SAM_PHONE });
	tablet.act("seatParty", { partyId, tableId });
	tablet.act("notifyParty", { partyId: sam });
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	await reconnect(tablet);
	expect(tablet.view()).toMatchObject({
		parties: [{ status: "notified" }, {}],
		tables: [{ state: "open" }],
	});

	await tablet.restart();
	await expect
		.poll(() => tablet.state().entries)
		.toMatchObject([
			{ status: "refused", refusal: { code: "monthly_limit" } },
			{ status: "held", summary: "Seat Late at T1" },
		]);
	await setMonthlyUsage(server.services, manager.restaurant.id, 0);
	await tablet.until(({ view }) => view.usage.partiesAdded === 0);
	tablet.sync.retry(tablet.state().entries[0].id);
	await tablet.until(({ entries }) => entries.length === 0);
	expect(await manager.party(partyId)).toMatchObject({ status: "seated", tableId });
	expect(await manager.thread(partyId)).toMatchObject([{ failure: "overtaken" }]);
});

test("an ended sign-in pauses the queue, which replays only into its own restaurant", async ({
	server,
	manager,
	tablet,
}) => {
	const { email, deviceId, restaurant } = tablet.staff;
	await tablet.staff.account.post("/auth/sign-out");
	tablet.addParty("Sam");
	await expect.poll(() => tablet.told).toContainEqual({ kind: "signedOut" });

	const user = await signIn(server, email, deviceId);
	tablet.staff = await openRestaurant(server, {}, user);
	await tablet.restart();
	await tablet.until(({ view }) => view);
	expect([
		tablet.state().entries,
		tablet.view().parties,
		(await manager.snapshot()).parties,
	]).toEqual([[], [], []]);

	tablet.staff = { ...user, restaurant };
	await tablet.restart();
	await tablet.drained();
	expect((await manager.snapshot()).parties).toMatchObject([{ name: "Sam" }]);
});

test("storage that fails to read is not an empty queue", async ({ manager, tablet }) => {
	await tablet.setConnected(false);
	tablet.addParty("Sam");
	await expect.poll(() => countUnsavedActions(tablet.storage)).toBe(1);
	tablet.storage.broken.add("multiGet");
	await tablet.restart();
	expect(tablet.state()).toMatchObject({ storageProblem: "read", view: null });

	tablet.storage.broken.clear();
	await tablet.sync.open();
	await reconnect(tablet);
	expect((await manager.snapshot()).parties).toHaveLength(1);
});

test("one damaged entry is shown to the host, and the rest replay", async ({ manager, tablet }) => {
	await tablet.setConnected(false);
	for (const name of ["Sam", "Priya"]) tablet.addParty(name);
	await expect.poll(() => countUnsavedActions(tablet.storage)).toBe(2);
	const [key, json] = [...tablet.storage.items].find(([, value]) => value.includes("Add Sam"));
	tablet.storage.items.set(key, json.slice(0, 30));
	await tablet.restart();
	await reconnect(tablet);
	expect((await manager.snapshot()).parties).toMatchObject([{ name: "Priya" }]);
	await expect
		.poll(() => tablet.state().entries)
		.toMatchObject([{ refusal: { code: "unreadable" } }]);
});

test("storage that fails to write is told, and catches up when it works again", async ({
	tablet,
}) => {
	await tablet.setConnected(false);
	tablet.storage.broken.add("setItem");
	tablet.addParty("Sam");
	await tablet.until(({ storageProblem }) => storageProblem === "write");
	tablet.storage.broken.clear();
	tablet.addParty("Priya");
	await tablet.until(({ storageProblem }) => !storageProblem);
	expect(await countUnsavedActions(tablet.storage)).toBe(2);
});

test("after thirty days the device holds no phone number", async ({ server, manager, tablet }) => {
	await manager.addParty("Sam", { phone: SAM_PHONE });
	const stored = () => [...tablet.storage.items.values()].join();
	await expect.poll(stored).toContain(SAM_PHONE);
	await tablet.setConnected(false);
	tablet.addParty("Priya", { phone: phoneNumber(1) });
	await tablet.stop();
	await expireGuestData(tablet.storage, Date.parse(server.clock.ago(-29 * DAY)));
	expect(stored()).toContain(phoneNumber(1));
	await expireGuestData(tablet.storage, Date.parse(server.clock.ago(-31 * DAY)));
	expect(stored()).not.toContain("55501");
});
