import { boxInView, fitting, pinched, toRoom } from "@porchlight/domain/floor/camera.js";
import { chairsAround } from "@porchlight/domain/floor/chairs.js";
import {
	boxAround,
	boxHolds,
	centerOf,
	distanceBetween,
	keepInRoom,
	toRoomPoint,
} from "@porchlight/domain/floor/geometry.js";
import { grabAt, pullTo } from "@porchlight/domain/floor/grab.js";
import { handleAt, handleLayout, RESIZE_HANDLES } from "@porchlight/domain/floor/hitTest.js";
import { ROOM, TABLE_SIZE, ZOOM } from "@porchlight/domain/floor/measures.js";
import { resizeFrame } from "@porchlight/domain/floor/resize.js";
import { rotateFrame } from "@porchlight/domain/floor/rotate.js";
import { magnetsOf, snapOffset } from "@porchlight/domain/floor/snapping.js";
import fc from "fast-check";

const between = (min, max) => fc.integer({ min, max });
const size = between(TABLE_SIZE.min, 500);
const vector = fc.record({ x: between(-1500, 1500), y: between(-1500, 1500) });
const zoom = between(ZOOM.min * 100, ZOOM.max * 100).map((percent) => percent / 100);
const handle = fc.constantFrom(...RESIZE_HANDLES);
const tableShaped = (...shapes) =>
	fc
		.record({
			id: fc.constant("T1"),
			shape: fc.constantFrom(...shapes),
			seats: between(1, 30),
			x: between(-200, ROOM.width),
			y: between(-200, ROOM.height),
			w: size,
			h: size,
			rotation: between(0, 23).map((steps) => steps * 15),
		})
		.map((table) => keepInRoom(table));
const table = tableShaped("rect", "round");

const always = (...parts) => fc.assert(fc.property(...parts), { seed: 3, numRuns: 300 });
const pointOn = (frame, { x, y }) =>
	toRoomPoint(frame, { x: (x * frame.w) / 2, y: (y * frame.h) / 2 });

function expectCornersInRoom(frame) {
	for (const { x, y } of RESIZE_HANDLES.map((side) => pointOn(frame, side))) {
		expect(Math.min(x, y, ROOM.width - x, ROOM.height - y)).toBeGreaterThan(-0.02);
	}
}

test("resizing pins the opposite side and keeps the size within bounds", () => {
	always(table, handle, vector, fc.boolean(), (before, side, travel, snapping) => {
		const { frame } = resizeFrame(before, side, travel, snapping ? magnetsOf([], 1) : null);
		const opposite = { x: -side.x, y: -side.y };
		expect(distanceBetween(pointOn(frame, opposite), pointOn(before, opposite))).toBeLessThan(0.02);
		expect(Math.min(frame.w, frame.h)).toBeGreaterThanOrEqual(TABLE_SIZE.min);
		expect(Math.max(frame.w, frame.h)).toBeLessThanOrEqual(TABLE_SIZE.max);
	});
});

test("no gesture takes a corner out of the room", () => {
	always(tableShaped("rect"), handle, vector, (frame, side, travel) => {
		const from = centerOf(frame);
		const to = { x: from.x + travel.x, y: from.y + travel.y };
		expectCornersInRoom(
			pullTo(grabAt({ tables: [frame], selectedIds: [], snapping: true }, from, 1), to).frame,
		);
		expectCornersInRoom(resizeFrame(frame, side, travel, null).frame);
		expectCornersInRoom(rotateFrame(frame, pointOn(frame, side), to));
	});
});

test("rotation lands on a step of 15°, and a finger that has not moved turns nothing", () => {
	always(table, vector, vector, (frame, from, to) => {
		expect(rotateFrame(frame, from, to).rotation % 15).toBe(0);
		expect(rotateFrame(frame, from, from).rotation).toBe(frame.rotation);
	});
});

test("at any zoom each handle has a 44 px target of its own, and so has the table", () => {
	const withinTarget = fc.record({ x: between(-21, 21), y: between(-21, 21) });
	always(table, handle, zoom, withinTarget, (frame, side, scale, miss) => {
		const { reachX, reachY } = handleLayout(frame, scale);
		const near = (x, y) => toRoomPoint(frame, { x: x + miss.x / scale, y: y + miss.y / scale });
		expect(handleAt(frame, near(side.x * reachX, side.y * reachY), scale)).toBe(side);
		expect(grabAt({ tables: [frame], selectedIds: ["T1"] }, near(0, 0), scale).kind).toBe("move");
	});
});

test("snapping never pulls further than 8 screen pixels", () => {
	always(table, fc.array(table), vector, zoom, (frame, neighbours, travel, scale) => {
		const { offset } = snapOffset(boxAround([frame]), travel, magnetsOf(neighbours, scale));
		expect(
			Math.max(Math.abs(offset.x - travel.x), Math.abs(offset.y - travel.y)) * scale,
		).toBeLessThan(8.001);
	});
});

test("every seat gets a chair, off the table and clear of the other chairs", () => {
	always(table, (frame) => {
		const chairs = chairsAround(frame);
		const radius = frame.shape === "round" ? Math.min(frame.w, frame.h) / 2 : 0;
		const beyond = (position, length) => Math.max(Math.abs(position) - length / 2 + radius, 0);
		expect(chairs).toHaveLength(frame.seats);
		for (const chair of chairs) {
			expect(Math.hypot(beyond(chair.x, frame.w), beyond(chair.y, frame.h)) - radius).toBeCloseTo(
				10.5,
			);
			expect(
				chairs.filter(
					(other) => distanceBetween(chair, other) < Math.min(chair.width, other.width),
				),
			).toEqual([chair]);
		}
	});
});

test("a map fits any screen", () => {
	always(
		fc.array(table, { minLength: 1 }),
		between(340, 1400),
		between(300, 1200),
		(tables, width, height) => {
			const screen = { width, height };
			expect(boxHolds(boxInView(fitting(tables, screen), screen), boxAround(tables))).toBe(true);
		},
	);
});

test("a pinch keeps the floor under both fingers", () => {
	const camera = { x: 30, y: -50, scale: 0.5 };
	const [from, to] = [
		[
			{ x: 100, y: 100 },
			{ x: 200, y: 100 },
		],
		[
			{ x: 80, y: 160 },
			{ x: 380, y: 160 },
		],
	];
	const after = pinched(camera, from, to);
	expect(to.map((finger) => toRoom(after, finger))).toEqual(
		from.map((finger) => toRoom(camera, finger)),
	);
});
