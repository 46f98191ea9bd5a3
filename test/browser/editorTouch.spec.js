import { boxOf, distanceBetween, toRoomPoint, turn } from "@porchlight/domain/floor/geometry.js";
import { RESIZE_HANDLES } from "@porchlight/domain/floor/hitTest.js";
import { expect, test } from "../support/editor.js";
import { offset } from "../support/fingers.js";

const MID_ROOM = { x: 1000, y: 1000 };
const expectNear = (point, wanted, tolerance) =>
	expect(distanceBetween(point, wanted)).toBeLessThan(tolerance);

async function withSelected(editing, fields) {
	const editor = await editing({ T1: { ...MID_ROOM, ...fields } });
	await editor.table("T1").tap();
	return editor;
}

test("a table at 30°, resized from each handle, keeps its opposite side still", async ({
	editing,
}) => {
	const editor = await withSelected(editing, { rotation: 30 });
	let [before] = await editor.saved();
	for (const { x, y } of RESIZE_HANDLES) {
		const from = await editor.handle(`${x} ${y}`);
		const outward = turn({ x: x * 20, y: y * 20 }, 30);
		await editor.fingers.drag(from, offset(from, outward.x, outward.y));
		const [after] = await editor.saved();
		const opposite = (table) =>
			toRoomPoint(table, { x: (-x * table.w) / 2, y: (-y * table.h) / 2 });
		expectNear(opposite(after), opposite(before), 0.05);
		expect([after.w > before.w, after.h > before.h]).toEqual([x !== 0, y !== 0]);
		before = after;
	}
});

test("a handle grabbed off-centre doesn't jump", async ({ editing }) => {
	const editor = await withSelected(editing);
	const from = offset(await editor.handle("1 0"), 19, -17);
	await editor.fingers.drag(from, offset(from, 40 * (await editor.zoom()), 0));
	expect(await editor.saved()).toMatchObject([{ ...MID_ROOM, w: 140, h: 100 }]);
});

test("a handle pulled past the far side stops at the minimum", async ({ editing }) => {
	const editor = await withSelected(editing);
	const from = await editor.handle("1 1");
	await editor.fingers.drag(from, offset(from, -280, -280));
	expect(await editor.saved()).toMatchObject([{ ...MID_ROOM, w: 40, h: 40 }]);
});

test("one move or a hundred give the same size, as one write and one undo step", async ({
	editing,
	manager,
}) => {
	const editor = await withSelected(editing, { rotation: 45 });
	const { revision, tables: original } = await manager.snapshot();
	const results = [];
	for (const moves of [1, 100]) {
		const from = await editor.handle("1 1");
		await editor.fingers.drag(from, offset(from, 37, 111), moves);
		results.push(await editor.saved());
		await editor.tap("Undo");
		expect(await editor.saved()).toEqual(original);
	}
	expect(results[0]).toEqual(results[1]);
	expect((await manager.snapshot()).revision).toBe(revision + 4);
});

test("rotation steps by 15° and shows its angle", async ({ editing }) => {
	const editor = await withSelected(editing);
	const towards = turn({ x: 0, y: -150 }, 50);
	await editor.fingers.press(await editor.handle("rotate"));
	await editor.fingers.slide([offset(await editor.at("T1"), towards.x, towards.y)]);
	await expect(editor.text("45°")).toBeVisible();
	await editor.fingers.lift();
	expect(await editor.saved()).toMatchObject([{ ...MID_ROOM, rotation: 45 }]);
});

test("a rotated table at 2× zoom stays under the finger", async ({ editing }) => {
	const editor = await editing({ T1: { ...MID_ROOM, rotation: 60 } });
	const center = await editor.at("T1");
	await editor.page.mouse.move(center.x, center.y);
	await editor.page.mouse.wheel(0, -277);
	await expect.poll(editor.zoom).toBeCloseTo(2, 1);
	const from = offset(await editor.at("T1"), 30, -20);
	await editor.fingers.drag(from, offset(from, -170, 90));
	expectNear(await editor.at("T1"), offset(center, -170, 90), 1.5);
});

test("the smallest table, zoomed out, moves rather than resizes", async ({ editing }) => {
	const editor = await withSelected(editing, { w: 40, h: 40 });
	for (let steps = 0; steps < 6; steps += 1) await editor.tap("Zoom out");
	const from = offset(await editor.at("T1"), 12, 12);
	await editor.fingers.drag(from, offset(from, 50, 0));
	expect(await editor.saved()).toMatchObject([
		{ w: 40, h: 40, x: expect.closeTo(1000 + 50 / (await editor.zoom()), 0) },
	]);
});

test("a second finger or a palm in mid-drag is ignored", async ({ editing }) => {
	const { fingers, ...editor } = await editing({ T1: MID_ROOM, T2: { x: 1300, y: 1000 } });
	const [from, other, zoom] = [await editor.at("T1"), await editor.at("T2"), await editor.zoom()];
	await fingers.press(from);
	await fingers.slide([offset(from, 0, 60)]);
	await fingers.press(other, 1);
	await fingers.slide([offset(from, 0, 100), offset(other, 90, -120)]);
	await fingers.lift(1);
	await fingers.slide([offset(from, 0, 150)]);
	await fingers.lift(0);
	expectNear(await editor.at("T1"), offset(from, 0, 150), 1);
	expect([await editor.at("T2"), await editor.zoom()]).toEqual([other, zoom]);
});

test("a cancelled touch leaves nothing half-moved", async ({ editing }) => {
	const { fingers, ...editor } = await withSelected(editing);
	const [from, handle] = [await editor.at("T1"), await editor.handle("1 0")];
	for (const start of [from, handle]) {
		await fingers.press(start);
		await fingers.slide([offset(start, 120, 40)]);
		await fingers.cancel();
		await expect.poll(() => editor.handle("1 0")).toEqual(handle);
		await expect(editor.group("Editing Dining room").getByText("T1")).toHaveCount(1);
	}
	expect(await editor.saved()).toMatchObject([{ ...MID_ROOM, w: 100 }]);
	await fingers.drag(from, offset(from, 80, 0));
	expectNear(await editor.at("T1"), offset(from, 80, 0), 1);
});

test("a pinch that starts on tables zooms", async ({ editing }) => {
	const editor = await editing({ T1: MID_ROOM, T2: { x: 1200, y: 1000 } });
	const [left, right, zoom] = [await editor.at("T1"), await editor.at("T2"), await editor.zoom()];
	const half = (right.x - left.x) / 2;
	await editor.fingers.pinch([left, right], [offset(left, -half, 0), offset(right, half, 0)]);
	await expect.poll(editor.zoom).toBeCloseTo(zoom * 2);
	expect(await editor.saved()).toMatchObject([MID_ROOM, { x: 1200, y: 1000 }]);
});

test("a rotated table keeps every corner in the room", async ({ editing }) => {
	const editor = await editing({ T1: { x: 100, y: 100, w: 160, rotation: 30 } });
	const from = await editor.at("T1");
	await editor.fingers.drag(from, offset(from, -350, -280));
	expectNear(boxOf((await editor.saved())[0]), { x: 0, y: 0 }, 0.02);
});

test("a table snaps to its neighbour with a guide, until snapping is turned off", async ({
	editing,
}) => {
	const { fingers, ...editor } = await editing(
		{ T1: { x: 1000, y: 1007 }, T2: { x: 1300, y: 1200 } },
		{ snapping: true },
	);
	const nearlyLevel = offset(await editor.at("T1"), 300, 6);
	await fingers.press(await editor.at("T2"));
	await fingers.slide([nearlyLevel]);
	await expect(editor.page.getByTestId("guide").filter({ visible: true })).toHaveCount(1);
	await fingers.lift();
	expect((await editor.saved())[1]).toMatchObject({ x: 1260, y: 1007 });

	await editor.tap("Snap");
	await fingers.drag(await editor.at("T2"), offset(nearlyLevel, 50, 0));
	expect((await editor.saved())[1].y).toBeCloseTo(1007 + 6 / (await editor.zoom()), 1);
});
