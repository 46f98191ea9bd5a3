import { nextUp, suggestSeating, todaysShifts } from "@porchlight/domain/shifts.js";
import { HOUR, shiftTime } from "@porchlight/domain/time.js";
import { anEvening } from "../support/evening.js";

let evening;
beforeEach(() => {
	evening = anEvening();
	evening.startShift("Ana", ["A1", "A2", "A3"]);
	evening.startShift("Ben", ["B1", "B2", "B3"]);
});

const whoIsNext = () => nextUp(evening.snapshot, evening.now)?.id;

function seat(tableId, guestCount) {
	evening.pass(1);
	evening.setState(tableId, "seated", { guestCount });
}

test("the fewest guests go first", () => {
	seat("A1", 3);
	seat("B1", 2);
	expect(whoIsNext()).toBe("Ben");
});

test("equal guests go to whoever seated longest ago", () => {
	seat("B1", 2);
	seat("A1", 2);
	expect(whoIsNext()).toBe("Ben");
});

test("all else equal, the rotation's order decides", () => {
	expect(whoIsNext()).toBe("Ana");
	evening.act("reorderRotation", { shiftIds: ["Ben"] });
	expect(whoIsNext()).toBe("Ben");
});

test("a server whose tables are all closed, blocked or seated is passed over", () => {
	seat("B1", 4);
	seat("A1", 1);
	evening.setState("A2", "closed");
	expect(whoIsNext()).toBe("Ana");
	evening.setState("A3", "blocked");
	expect(whoIsNext()).toBe("Ben");
});

test("a shift that starts later joins the rotation then", () => {
	evening.startShift("Cleo", ["C1"], { startAt: shiftTime(evening.now, HOUR) });
	seat("A1", 2);
	seat("B1", 2);
	expect(whoIsNext()).toBe("Ana");
	evening.pass(60);
	expect(whoIsNext()).toBe("Cleo");
});

test("a shift runs on past midnight, and one that ended yesterday drops off", () => {
	evening.act("endShift", { shiftId: "Ana" });
	expect(evening.shift("Ana").tableIds).toEqual([]);
	expect(todaysShifts(evening.snapshot, evening.now)).toHaveLength(2);
	evening.pass(7 * 60);
	expect(todaysShifts(evening.snapshot, evening.now)).toMatchObject([
		{ id: "Ben", date: "2027-01-08" },
	]);
	expect(whoIsNext()).toBe("Ben");
});

test("a section handed over in mid-service leaves the seated guests with the first server", () => {
	seat("A1", 4);
	evening.startShift("Cleo", ["A1", "A2"]);
	seat("A2", 2);
	expect(evening.shift("Ana")).toMatchObject({ tableIds: ["A3"], guestsSeated: 4 });
	expect(evening.shift("Cleo").guestsSeated).toBe(2);
});

test("an undone seating gives the server back her turn", () => {
	seat("A1", 2);
	seat("B1", 2);
	evening.addParty("Sam");
	evening.pass(1);
	evening.seat("Sam", "A2");
	evening.act("restoreParty", { partyId: "Sam" });
	expect(whoIsNext()).toBe("Ana");
});

test("the suggestion is the next-up server's smallest table that fits", () => {
	for (const [tableId, seats] of [
		["A1", 8],
		["A2", 2],
		["A3", 6],
	])
		evening.act("editTable", { tableId, seats });
	expect(suggestSeating(evening.snapshot, 3, evening.now).table.label).toBe("A3");
});

test("retiring a server ends her shift, and deleting a table takes it out of its section", () => {
	evening.act("editServer", { serverId: "Ana", active: false });
	evening.act("deleteTable", { tableId: "B1" });
	expect([evening.shift("Ana").endAt, evening.shift("Ben").tableIds]).toEqual([
		evening.now,
		["B2", "B3"],
	]);
});
