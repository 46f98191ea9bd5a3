import { randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE } from "@porchlight/domain/time.js";
import { withConnection } from "../../server/database/open.js";
import { expect, test } from "../support/fixtures.js";
import { startTestServer } from "../support/servers.js";
import {
	aTable,
	occurredAt,
	openRestaurant,
	refusal,
	SAM_PHONE,
	workingAt,
} from "../support/staff.js";

test("a write repeated under one key changes nothing and succeeds", async ({ server, manager }) => {
	const add = (id, key) =>
		manager.post(
			"/parties",
			{ id, name: "Sam", size: 3, phone: SAM_PHONE },
			{ "Idempotency-Key": key },
		);
	const [id, key] = [randomUUID(), randomUUID()];
	const answers = await Promise.all([add(id, key), add(id, key), add(id, key)]);
	expect(answers.map(({ revision }) => revision)).toEqual([1, 1, 1]);
	await expect.poll(manager.snapshot).toMatchObject({
		parties: [{ id }],
		messages: [{ status: "sent" }],
		usage: { partiesAdded: 1 },
		lastActionId: key,
	});
	expect(server.sms.sent).toHaveLength(1);
});

test("a second server process reads back exactly what the first holds in memory", async ({
	server,
	manager,
	untilEnd,
}) => {
	const table = await manager.addTable("T1 🍕", { x: 10.25, rotation: 30 });
	await manager.startShift("Ana", [table]);
	const sam = await manager.addParty("José 李 👍", {
		phone: SAM_PHONE,
		notes: "window\nhigh chair",
	});
	await expect.poll(() => manager.thread(sam)).toMatchObject([{ status: "sent" }]);
	await manager.seat(sam, table);

	const elsewhere = workingAt(
		await untilEnd(startTestServer(server.databaseUrl)),
		manager.restaurant,
		manager,
	);
	expect(await elsewhere.snapshot()).toEqual({
		...(await manager.snapshot()),
		serverTime: expect.any(String),
		publicUrl: expect.any(String),
	});
	await elsewhere.setState(table, "checkdown");
	expect(await manager.table(table)).toMatchObject({ state: "checkdown" });
});

test("two restaurants can use the same ids without touching each other", async ({
	server,
	manager,
}) => {
	const rival = await openRestaurant(server);
	const table = await manager.addTable("T1");
	expect(await rival.attempt("DELETE", `/tables/${table}`)).toMatchObject(
		refusal(404, "not_found"),
	);
	await rival.addTable("X9", { id: table });
	await rival.patch(`/tables/${table}`, { seats: 9 });
	await rival.delete(`/tables/${table}`);
	const [rows] = await withConnection(server.databaseUrl, (db) =>
		db.query("SELECT label, seats FROM dining_tables"),
	);
	expect(rows).toEqual([{ label: "T1", seats: 4 }]);
});

test("a duplicate label is refused by the rule, and by the database too", async ({
	server,
	manager,
}) => {
	await manager.addTable("T1");
	const second = await manager.addTable("P1", { roomId: await manager.addRoom("Patio") });
	expect(await manager.attempt("PATCH", `/tables/${second}`, { label: " t1 " })).toMatchObject(
		refusal(409, "duplicate_label", {
			field: "label",
			message: "T1 is already used in Dining room.",
		}),
	);
	await expect(
		withConnection(server.databaseUrl, (db) =>
			db.query("UPDATE dining_tables SET label_key = 't1'"),
		),
	).rejects.toMatchObject({ code: "ER_DUP_ENTRY" });
});

test("a batch of table edits is all or none, and may swap labels", async ({ manager }) => {
	const [first, second] = [await manager.addTable("T1"), await manager.addTable("T2")];
	const { roomId } = await manager.table(first);
	const clashing = { edit: [{ id: first, seats: 8 }], add: [aTable({ roomId, label: "t2" })] };
	expect(await manager.attempt("PATCH", "/tables", clashing)).toMatchObject({ status: 409 });
	await manager.patch("/tables", {
		edit: [
			{ id: first, label: "T2" },
			{ id: second, label: "T1" },
		],
	});
	expect((await manager.snapshot()).tables).toMatchObject([
		{ id: second },
		{ id: first, seats: 4 },
	]);
});

test("deleting a room takes its tables, and the seated party's record stays", async ({
	manager,
}) => {
	const table = await manager.addTable("T1");
	const { roomId } = await manager.table(table);
	await manager.seat(await manager.addParty("Sam"), table);
	expect(await manager.attempt("DELETE", `/rooms/${roomId}`)).toMatchObject(
		refusal(409, "table_in_use"),
	);
	await manager.setState(table, "open");
	await manager.delete(`/rooms/${roomId}`);
	expect(await manager.snapshot()).toMatchObject({
		rooms: [],
		tables: [],
		parties: [{ status: "seated" }],
	});
	expect((await manager.get("/stats")).totals).toMatchObject({ seated: 1 });
});

test("of many parties racing for one table, one gets it", async ({ manager }) => {
	const tableId = await manager.addTable("T1");
	const parties = await Promise.all(["A", "B", "C", "D"].map((name) => manager.addParty(name)));
	const answers = await Promise.all(
		parties.map((id) => manager.attempt("POST", `/parties/${id}/seat`, { tableId })),
	);
	expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test("an action that waited keeps its tap time, and a time in the future counts as now", async ({
	server,
	manager,
}) => {
	const tapped = server.clock.ago(25 * MINUTE);
	const early = await manager.addParty("Early", {}, occurredAt(tapped));
	const ahead = await manager.addParty("Ahead", {}, occurredAt(server.clock.ago(-HOUR)));
	expect(await manager.party(early)).toMatchObject({ createdAt: tapped });
	expect((await manager.party(ahead)).createdAt <= server.clock.now()).toBe(true);
});

test("the snapshot keeps a closed party for twelve hours, and its id for good", async ({
	server,
	manager,
}) => {
	const sam = await manager.addParty("Sam");
	await manager.post(`/parties/${sam}/remove`, { status: "noshow" });
	server.clock.advance(11 * HOUR);
	expect(await manager.party(sam)).toBeDefined();
	server.clock.advance(HOUR);
	expect(await manager.party(sam)).toBeUndefined();
	expect(
		await manager.attempt("POST", "/parties", { id: sam, name: "Sam", size: 2 }),
	).toMatchObject(refusal(409, "already_exists"));
});

test("a seating that arrives days late still counts, with its wait and its server", async ({
	server,
	manager,
}) => {
	const tableId = await manager.addTable("T1");
	const shiftId = await manager.startShift("Ana", [tableId]);
	const sam = await manager.addParty("Sam", { size: 3 }, occurredAt(server.clock.ago(20 * MINUTE)));
	const tapped = server.clock.now();
	for (let days = 0; days < 3; days += 1) {
		server.clock.advance(DAY);
		await server.services.housekeeping.wake();
	}
	await manager.post(`/parties/${sam}/seat`, { tableId, shiftId }, occurredAt(tapped));
	expect(await manager.get("/stats")).toMatchObject({
		totals: { seated: 1, avgWaitMin: 20 },
		byServer: [{ name: "Ana", guests: 3 }],
	});
});
