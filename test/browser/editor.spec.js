import { overlappingIds } from "@porchlight/domain/floor/overlap.js";
import { groupBy } from "@porchlight/domain/lists.js";
import { PHONE } from "../support/chromium.js";
import { expect, test } from "../support/editor.js";
import { centerOf, offset } from "../support/fingers.js";

const labelsOf = (tables) => tables.map(({ label }) => label);
const numbered = (prefix, count) =>
	Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);

test("a tidy floor of 40 tables in two rooms takes at most 40 taps and gestures", async ({
	editing,
}) => {
	const { sheet, ...editor } = await editing({}, { snapping: true });
	const tapsFor = await editor.tapCounter();
	async function addRow(kind) {
		await editor.tap("Add row");
		await sheet.radio(kind).tap();
		await sheet.tap("Add tables");
	}
	const taps = await tapsFor(async () => {
		await addRow("Booth 4");
		await addRow("Round 4");
		for (let copies = 0; copies < 3; copies += 1) await editor.tap("Duplicate");
		await editor.tap("Add room");
		await sheet.fill("Name", "Patio");
		await sheet.tap("Add room");
		await addRow("Square 2");
		for (let copies = 0; copies < 2; copies += 1) await editor.tap("Duplicate");
	});
	expect(taps).toBeLessThanOrEqual(40);

	const rooms = [...groupBy(await editor.saved(), (table) => table.roomId).values()];
	expect(rooms.map(labelsOf)).toEqual([numbered("P", 15), numbered("T", 25)]);
	for (const tables of rooms) {
		expect(overlappingIds(tables).size).toBe(0);
		expect([...groupBy(tables, ({ y }) => y).values()].map((row) => row.length)).toEqual(
			Array(tables.length / 5).fill(5),
		);
	}
	await expect(editor.page.getByRole("tab", { name: "Patio" })).toContainText(
		"15 tables · 30 seats",
	);
});

test("five fast taps on Add give five labels and five spots, all in view", async ({ editing }) => {
	const editor = await editing({});
	const { x, y } = await centerOf(editor.button("Add Round 6"));
	for (let taps = 0; taps < 5; taps += 1) await editor.page.touchscreen.tap(x, y);
	const tables = await editor.saved();
	expect([labelsOf(tables), overlappingIds(tables).size]).toEqual([numbered("T", 5), 0]);
	for (const { label } of tables) await expect(editor.table(label)).toBeInViewport({ ratio: 0.99 });
	await expect(editor.table("T5")).toHaveAttribute("aria-pressed", "true");
});

test("Duplicate repeats the offset that the last copy was moved to", async ({ editing }) => {
	const editor = await editing({ T1: { x: 200, y: 200 } });
	await editor.table("T1").tap();
	for (const button of ["Duplicate", "Move down", "Move right", "Duplicate"])
		await editor.tap(button);
	expect(await editor.saved()).toMatchObject([
		{},
		{ x: 380, y: 220 },
		{ label: "T3", x: 560, y: 240 },
	]);
});

test("several tables are lassoed, aligned, spaced, moved and deleted together", async ({
	editing,
}) => {
	const editor = await editing({
		T1: { x: 200, y: 200 },
		T2: { x: 340, y: 260 },
		T3: { x: 800, y: 230 },
		T4: { x: 500, y: 600 },
	});
	await editor.tap("Select several");
	await editor.fingers.drag(offset(await editor.at("T1"), -30, -75), await editor.at("T2"));
	await editor.table("T3").tap();
	for (const button of ["Align top edges", "Space evenly across"]) await editor.tap(button);
	const from = await editor.at("T2");
	await editor.fingers.drag(from, offset(from, 0, 100 * (await editor.zoom())));
	const y = expect.closeTo(300, 0);
	expect(await editor.saved()).toMatchObject([
		{ x: 200, y },
		{ x: 500, y },
		{ x: 800, y },
		{ y: 600 },
	]);

	await editor.tap("Delete");
	expect(labelsOf(await editor.saved())).toEqual(["T4"]);
	await editor.tap("Undo");
	expect(await editor.saved()).toMatchObject([
		{ x: 200, y },
		{ x: 500, y },
		{ x: 800, y },
		{ y: 600 },
	]);
});

test("the inspector does all that gestures do, and overlaps are flagged", async ({
	editing,
	manager,
}) => {
	const editor = await editing({ T1: { x: 200, y: 200 }, T2: { x: 320, y: 200 } });
	const roomId = await manager.addRoom("Patio");
	await editor.table("T1").tap();
	for (const option of ["8", "Round"]) await editor.radio(option).tap();
	for (const button of ["Width: more", "Depth: less", "Angle: less", "Move right", "Move right"])
		await editor.tap(button);
	await expect(editor.table("T2")).toHaveAccessibleName(/overlapping/);
	await editor.fill("Label", " w1 ");
	await editor.radio("Patio").tap();
	await expect(editor.group("Editing Patio")).toBeVisible();
	expect((await editor.saved())[1]).toMatchObject({
		label: "w1",
		roomId,
		seats: 8,
		shape: "round",
		w: 120,
		h: 80,
		rotation: 345,
	});
});

test("what is typed for one table is saved to it when another is tapped", async ({ editing }) => {
	const editor = await editing({ T1: {}, T2: {} });
	await editor.table("T1").tap();
	await editor.fill("Seats", "7");
	await editor.table("T2").tap();
	await editor.fill("Label", "U2");
	await editor.table("T1").tap();
	expect(await editor.saved()).toMatchObject([
		{ label: "T1", seats: 7 },
		{ label: "U2", seats: 4 },
	]);
});

test("the keyboard moves, duplicates, deletes, undoes, redoes and lets go", async ({ editing }) => {
	const editor = await editing({ T1: { x: 200, y: 200 } });
	await editor.table("T1").click();
	for (const keys of [
		"ArrowRight",
		"Shift+ArrowDown",
		"Control+d",
		"Control+d",
		"Delete",
		"Control+z",
		"Control+Shift+z",
		"Control+a",
		"Escape",
		"Delete",
	]) {
		await editor.page.keyboard.press(keys);
	}
	expect(await editor.saved()).toMatchObject([
		{ x: 220, y: 201 },
		{ label: "T2", x: 380, y: 201 },
	]);
});

test("undo gives way when another tablet got there first, and older steps still work", async ({
	editing,
	manager,
}) => {
	const editor = await editing({ T1: { x: 200, y: 200 } });
	await editor.table("T1").tap();
	await editor.tap("Move right");
	await editor.radio("6").tap();
	await editor.saved();
	await manager.patch("/tables/T1", { seats: 2 });
	await expect(editor.table("T1")).toContainText("2 seats");
	await editor.tap("Undo");
	await expect(editor.text("Can't undo that")).toBeVisible();
	await editor.tap("Undo");
	expect(await editor.saved()).toMatchObject([{ x: 200, seats: 2 }]);
});

test("a table that is seated in mid-drag keeps its party, and says why it can't be deleted", async ({
	editing,
	manager,
}) => {
	const { fingers, ...editor } = await editing({ T1: { x: 200, y: 200 } });
	const from = await editor.at("T1");
	await fingers.press(from);
	await fingers.slide([offset(from, 100 * (await editor.zoom()), 0)]);
	const sam = await manager.addParty("Sam");
	await manager.seat(sam, "T1");
	await expect(editor.text("T1 is seated. Only open tables can be deleted.")).toBeVisible();
	await fingers.lift();
	await expect(editor.button("Delete")).toBeDisabled();
	expect(await editor.saved()).toMatchObject([
		{ x: expect.closeTo(300, 0), state: "seated", currentPartyId: sam },
	]);
});

test("rooms are renamed, reordered and deleted", async ({ editing, manager }) => {
	const { sheet, ...editor } = await editing({ T1: {} });
	await manager.addRoom("Patio");
	await editor.tap("Rename room");
	await sheet.fill("Name", "patio");
	await sheet.tap("Save");
	await expect(sheet.text("There is already a room called Patio.")).toBeVisible();
	await sheet.fill("Name", "Bar");
	await sheet.tap("Save");
	await editor.tap("Move the room's tab right");
	await expect(editor.page.getByRole("tab")).toHaveText([/Patio/, /Bar/]);
	for (const name of ["Bar", "Patio"]) {
		await editor.tap("Delete room");
		await expect(sheet.text(`Delete ${name}?`)).toBeVisible();
		await sheet.tap("Delete room");
	}
	await expect(editor.text("No rooms")).toBeVisible();
	await expect.poll(manager.snapshot).toMatchObject({ rooms: [], tables: [] });
});

test("a new room's tab is scrolled into view", async ({ manager, open }) => {
	for (const name of ["Dining room", "Cocktail bar", "Garden patio"]) await manager.addRoom(name);
	const { sheet, ...app } = await open(manager, PHONE);
	await app.goTo("Floor");
	for (const button of ["Edit map", "Add room"]) await app.tap(button);
	await sheet.frame.getByRole("textbox").fill("Cellar");
	await app.page.keyboard.press("Enter");
	await expect(app.page.getByRole("tab", { name: "Cellar" })).toBeInViewport({ ratio: 0.9 });
});
