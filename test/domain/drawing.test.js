import { align, spaceEvenly } from "@porchlight/domain/floor/arrange.js";
import { boxAround, boxHolds, ROOM_BOX } from "@porchlight/domain/floor/geometry.js";
import { labelDispenser, nextLabel } from "@porchlight/domain/floor/labels.js";
import { overlappingIds } from "@porchlight/domain/floor/overlap.js";
import { layOutRow, placeCopies, placeInFreeSpot } from "@porchlight/domain/floor/placement.js";
import { PRESETS } from "@porchlight/domain/floor/presets.js";
import { reversed, stepFor, toBatch } from "@porchlight/domain/floor/steps.js";
import fc from "fast-check";
import { anEvening } from "../support/evening.js";
import { aTable } from "../support/staff.js";

const VIEW = { x: 0, y: 0, w: 1000, h: 700 };

test.each([
	["T6", "T7"],
	["P09", "P10"],
	["12", "13"],
	["Bar", "Bar2"],
	["Terrace9", "Terrac10"],
])("after %s comes %s", (label, next) => {
	expect(labelDispenser([{ label }])(label)).toBe(next);
});

test("the next label follows the room, and skips what another room has", () => {
	const evening = anEvening();
	evening.act("addRoom", { id: "patio", name: "patio" });
	expect([nextLabel(evening.snapshot, "main"), nextLabel(evening.snapshot, "patio")]).toEqual([
		"T1",
		"P1",
	]);
	for (const label of ["T10", "T9"]) evening.addTable(label);
	evening.addTable("t11", { roomId: "patio" });
	expect(nextLabel(evening.snapshot, "main")).toBe("T12");
});

test("new rows and their copies always land in the room, on top of nothing", () => {
	const row = fc.tuple(
		fc.constantFrom(...PRESETS),
		fc.integer({ min: 1, max: 5 }),
		fc.constantFrom("across", "down"),
	);
	const property = fc.property(fc.array(row, { minLength: 1, maxLength: 5 }), (rows) => {
		const tables = [];
		for (const [preset, count, direction] of rows) {
			const added = placeInFreeSpot(layOutRow(preset, count, direction), tables, VIEW);
			tables.push(...added);
			tables.push(...placeCopies(added, tables, VIEW));
		}
		expect(overlappingIds(tables.map((table, id) => ({ ...table, id }))).size).toBe(0);
		expect(boxHolds(ROOM_BOX, boxAround(tables))).toBe(true);
	});
	fc.assert(property, { seed: 3 });
});

test.each([
	["pushed together", {}, { x: 200 }, 0],
	["a little on top of each other", {}, { x: 198 }, 2],
	["one inside the other", { w: 400, h: 400 }, { x: 200, y: 200, shape: "round" }, 2],
	[
		"circles whose boxes meet at the corners",
		{ shape: "round" },
		{ shape: "round", x: 180, y: 180 },
		0,
	],
	["diamonds side by side", { rotation: 45 }, { rotation: 45, x: 175, y: 175 }, 0],
	["a diamond's corner in a square", {}, { rotation: 45, x: 210 }, 2],
])("overlap: %s", (_what, first, second, flagged) => {
	expect(overlappingIds([aTable(first), aTable(second)]).size).toBe(flagged);
});

test("aligning and spacing go by the tables' edges", () => {
	const tables = [
		aTable({ x: 100, y: 100 }),
		aTable({ x: 900, y: 300, h: 60 }),
		aTable({ x: 220, y: 140, w: 200 }),
	];
	expect(align(tables, "y", 1).map(({ y }) => y)).toEqual([260, 300, 260]);
	expect(spaceEvenly(tables, "x").map(({ x }) => x)).toEqual([100, 450, 900]);
});

test("undoing a table's deletion returns it to its section", () => {
	const evening = anEvening();
	evening.startShift("Ana", ["T1"]);
	const before = evening.snapshot;
	const step = stepFor(before, [], before.tables);
	for (const each of [step, reversed(step)]) evening.act("arrangeTables", toBatch(each));
	expect(evening.snapshot).toEqual(before);
});

test("rooms keep an unbroken order, and the limits refuse", () => {
	const evening = anEvening();
	for (let count = 2; count <= 20; count += 1)
		evening.act("addRoom", { id: `r${count}`, name: `Room ${count}` });
	expect(() => evening.act("addRoom", { id: "extra", name: "Extra" })).toThrow("20 rooms");
	evening.act("editRoom", { roomId: "r3", order: 0 });
	evening.act("deleteRoom", { roomId: "main" });
	expect(evening.snapshot.rooms.slice(0, 3)).toMatchObject([
		{ id: "r3", order: 0 },
		{ id: "r2", order: 1 },
		{ id: "r4", order: 2 },
	]);

	evening.act("arrangeTables", {
		add: Array.from({ length: 500 }, (_, index) => aTable({ roomId: "r2", label: `T${index}` })),
	});
	expect(() => evening.addTable("More", { roomId: "r2" })).toThrow("500 tables");
});
