import { closeForgotten } from "@porchlight/domain/rules/housekeeping.js";
import { capacityLevel, seatCount, seatedGuests, TABLE_STATES } from "@porchlight/domain/tables.js";
import { anEvening } from "../support/evening.js";

let evening;
beforeEach(() => {
	evening = anEvening({ capacity: 10 });
	evening.startShift("Ana", ["T1", "T2"]);
	evening.startShift("Ben", ["T3"]);
	evening.addParty("Sam", 3);
	evening.pass(20);
});

const guestsOf = (...servers) => servers.map((name) => evening.shift(name).guestsSeated);

test("seating fills the table and counts for its server", () => {
	evening.seat("Sam", "T1");
	const { now } = evening;
	expect(evening.table("T1")).toMatchObject({
		state: "seated",
		seatedAt: now,
		guestCount: 3,
		currentPartyId: "Sam",
	});
	expect(evening.party("Sam")).toMatchObject({
		status: "seated",
		closedAt: now,
		tableId: "T1",
		shiftId: "Ana",
	});
	expect(evening.shift("Ana")).toMatchObject({ guestsSeated: 3, lastSeatedAt: now });
});

test("a small table and a full room each need a confirmation", () => {
	evening.addParty("Big", 7);
	expect(() => evening.seat("Big", "T1")).toThrow("T1 has 4 seats");
	evening.seat("Big", "T1", { override: true });
	evening.seat("Sam", "T2");
	expect(() => evening.setState("T3", "seated", { guestCount: 1 })).toThrow(
		"over your capacity of 10",
	);
	evening.act("moveParty", { partyId: "Sam", tableId: "T3" });
	expect(seatedGuests(evening.snapshot)).toBe(10);
});

test("only the spec's changes of table state are allowed", () => {
	const start = evening.snapshot;
	const allowed = TABLE_STATES.flatMap((from) =>
		TABLE_STATES.filter((to) => {
			evening.snapshot = { ...start, tables: [{ ...start.tables[0], state: from }] };
			try {
				return evening.setState("T1", to, { guestCount: 2 });
			} catch {
				return false;
			}
		}).map((to) => `${from}>${to}`),
	);
	expect(allowed.join(" ")).toBe(
		"open>seated open>blocked open>closed seated>open seated>checkdown checkdown>open blocked>open closed>open",
	);
});

test("check-down tables count as seated, and closed ones have no seats", () => {
	evening.seat("Sam", "T1");
	evening.setState("T1", "checkdown");
	evening.setState("T2", "closed");
	expect([seatedGuests(evening.snapshot), seatCount(evening.snapshot.tables)]).toEqual([3, 8]);
	evening.setState("T1", "open");
	expect(evening.table("T1")).toMatchObject({
		seatedAt: null,
		guestCount: 0,
		currentPartyId: null,
	});
	expect([71, 72, 80].map((seated) => capacityLevel(seated, 80))).toEqual(["fine", "near", "full"]);
});

test("a moved party keeps its timer, and its guests follow to the new server", () => {
	const seatedAt = evening.now;
	evening.seat("Sam", "T1");
	evening.pass(10);
	evening.act("moveParty", { partyId: "Sam", tableId: "T3" });
	expect([evening.table("T1").state, evening.table("T3").seatedAt]).toEqual(["open", seatedAt]);
	expect(guestsOf("Ana", "Ben")).toEqual([0, 3]);
});

test("restoring a party leaves its old table alone once others sit there", () => {
	evening.seat("Sam", "T1");
	evening.setState("T1", "open");
	evening.setState("T1", "seated", { guestCount: 2 });
	evening.act("restoreParty", { partyId: "Sam" });
	expect([evening.table("T1").guestCount, ...guestsOf("Ana")]).toEqual([2, 2]);
});

test("walk-ins count for their server from the time given, make no party, and can be undone", () => {
	const seatedAt = evening.party("Sam").createdAt;
	const { id } = evening.setState("T1", "seated", { guestCount: 4, seatedAt });
	expect([
		evening.table("T1").seatedAt,
		...guestsOf("Ana"),
		evening.snapshot.usage.partiesAdded,
	]).toEqual([seatedAt, 4, 1]);
	evening.setState("T1", "open", { undoes: id });
	expect(evening.shift("Ana")).toMatchObject({ guestsSeated: 0, lastSeatedAt: null });
});

test("an edit never changes a table's state, party or timer, and a table in use stays", () => {
	evening.seat("Sam", "T1");
	const before = evening.table("T1");
	evening.act("editTable", { tableId: "T1", x: 500, seats: 2, state: "open", guestCount: 0 });
	expect(evening.table("T1")).toEqual({ ...before, x: 500, seats: 2 });
	expect(() => evening.act("deleteTable", { tableId: "T1" })).toThrow(
		"T1 is seated. Only open tables can be deleted.",
	);
});

describe("after waiting offline", () => {
	test("an undo does not unseat a party that another tablet seated later", () => {
		const undo = evening.tapOffline("restoreParty", { partyId: "Sam" });
		evening.pass(5);
		evening.seat("Sam", "T1");
		expect(undo).toThrow("Sam is already seated.");
	});

	test("a move gives way to a later one", () => {
		evening.seat("Sam", "T1");
		evening.pass(1);
		const move = evening.tapOffline("moveParty", { partyId: "Sam", tableId: "T2" });
		evening.pass(5);
		evening.act("moveParty", { partyId: "Sam", tableId: "T3" });
		expect(move().notice).toContain("placed this party later");
		expect([evening.party("Sam").tableId, evening.table("T2").state]).toEqual(["T3", "open"]);
	});

	test("a no-show counts though the party was cancelled later", () => {
		const noShow = evening.tapOffline("removeParty", { partyId: "Sam", status: "noshow" });
		evening.pass(12 * 60);
		evening.run(closeForgotten);
		expect(noShow().parties).toMatchObject([{ status: "noshow" }]);
	});

	test("walk-ins count for their server though the table was deleted", () => {
		const seat = evening.tapOffline("setTableState", {
			tableId: "T1",
			state: "seated",
			guestCount: 2,
		});
		evening.act("deleteTable", { tableId: "T1" });
		expect(seat().notice).toContain("deleted");
		expect(guestsOf("Ana")).toEqual([2]);
	});

	test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]], [[2, 0, 1]]])(
		"the last tap wins when they arrive in the order %j",
		(order) => {
			const seatedAt = evening.now;
			evening.seat("Sam", "T1");
			const taps = ["open", "blocked", "checkdown"].map((state) => {
				evening.pass(1);
				return evening.tapOffline("setTableState", { tableId: "T1", state });
			});
			for (const index of order) taps[index]();
			expect(evening.table("T1")).toMatchObject({
				state: "checkdown",
				guestCount: 3,
				seatedAt,
				currentPartyId: "Sam",
			});
		},
	);

	test.each([
		[
			"the room filled",
			() => evening.setState("T3", "seated", { guestCount: 10, override: true }),
			"over your capacity",
		],
		[
			"it was cancelled",
			() => evening.act("removeParty", { partyId: "Sam", status: "cancelled" }),
			"taken off the list",
		],
		["the table was deleted", () => evening.act("deleteTable", { tableId: "T1" }), "deleted"],
		[
			"the table was won by a later write",
			() => evening.setState("T1", "blocked"),
			"later, so T1 is blocked",
		],
	])(
		"a party stays seated, for the server that the host saw, though %s",
		(_what, meanwhile, notice) => {
			const seatedAt = evening.now;
			const deliver = evening.tapOffline("seatParty", { partyId: "Sam", tableId: "T1" });
			evening.pass(5);
			evening.act("editShift", { shiftId: "Ben", tableIds: ["T1"] });
			meanwhile();
			expect(deliver().notice).toContain(notice);
			expect(evening.party("Sam")).toMatchObject({ status: "seated", seatedAt });
			expect(guestsOf("Ana", "Ben")).toEqual([3, 0]);
		},
	);

	test.each([[[0, 1]], [[1, 0]]])(
		"a party that two tablets seated sits once, in the order %j",
		(order) => {
			const firstSeatedAt = evening.pass(1);
			const taps = ["T1", "T3"].map((tableId, index) => {
				evening.pass(index);
				return evening.tapOffline("seatParty", { partyId: "Sam", tableId });
			});
			for (const index of order) taps[index]();
			expect(evening.party("Sam")).toMatchObject({ tableId: "T3", seatedAt: firstSeatedAt });
			expect([seatedGuests(evening.snapshot), ...guestsOf("Ana", "Ben")]).toEqual([3, 0, 3]);
		},
	);
});
