import {
	boxAround,
	boxesMeet,
	boxHolds,
	boxOf,
	centerOf,
	grown,
	moved,
	offsetInRoom,
	ROOM_BOX,
	vectorBetween,
} from "./geometry.js";
import { AISLE, GRID } from "./measures.js";

const upToGrid = (value) => Math.ceil(value / GRID - 1e-6) * GRID;
const INSIDE_WALLS = grown(ROOM_BOX, -AISLE);

/** The first spot in reading order that leaves an aisle on every side. */
function firstGap({ w, h }, area, obstacles) {
	const right = Math.min(area.x + area.w, INSIDE_WALLS.x + INSIDE_WALLS.w);
	const bottom = Math.min(area.y + area.h, INSIDE_WALLS.y + INSIDE_WALLS.h);
	for (let y = upToGrid(Math.max(area.y, INSIDE_WALLS.y)); y + h <= bottom; y += GRID) {
		let x = upToGrid(Math.max(area.x, INSIDE_WALLS.x));
		while (x + w <= right) {
			const spot = grown({ x, y, w, h }, AISLE - 1);
			const obstacle = obstacles.find((box) => boxesMeet(box, spot));
			if (!obstacle) return { x, y };
			x = upToGrid(obstacle.x + obstacle.w + AISLE);
		}
	}
	return undefined;
}

/** Moves new tables together to a free spot: in view, else below it, else anywhere in the room. */
export function placeInFreeSpot(newcomers, tables, view) {
	const box = boxAround(newcomers);
	const obstacles = tables.map(boxOf);
	// The wider margin at the top is for the handle that turns the table.
	const comfortable = { ...grown(view, -AISLE), y: view.y + AISLE * 2, h: view.h - AISLE * 3 };
	const below = { ...comfortable, w: Math.max(comfortable.w, box.w + GRID), h: ROOM_BOX.h };
	const gapIn = (area) => firstGap(box, area, obstacles);
	const spot = gapIn(comfortable) ?? gapIn(below) ?? gapIn(ROOM_BOX);
	const wanted = spot ? vectorBetween(box, spot) : vectorBetween(centerOf(box), centerOf(view));
	return newcomers.map((table) => moved(table, offsetInRoom(box, wanted)));
}

/** A row of like tables, which wraps when it is longer than the room. */
export function layOutRow({ shape, seats, w, h }, count, direction = "across") {
	// Stools stand elbow to elbow.
	const gap = seats === 1 ? GRID : AISLE;
	const across = direction === "across";
	const perLine = Math.floor(across ? INSIDE_WALLS.w / (w + gap) : INSIDE_WALLS.h / (h + gap));
	return Array.from({ length: count }, (_, index) => {
		const [place, line] = [index % perLine, Math.floor(index / perLine)];
		const x = across ? place * (w + gap) : line * (w + AISLE);
		const y = across ? line * (h + AISLE) : place * (h + gap);
		return { shape, seats, w, h, x, y, rotation: 0 };
	});
}

/** Where copies go: the last duplicate's offset again, else beside the originals, else a free spot. */
export function placeCopies(originals, tables, view, lastOffset) {
	const box = boxAround(originals);
	const [x, y] = [upToGrid(box.w + AISLE), upToGrid(box.h + AISLE)];
	const sideways = [
		{ x, y: 0 },
		{ x: -x, y: 0 },
	];
	const upright = [
		{ x: 0, y },
		{ x: 0, y: -y },
	];
	const isRow = originals.length > 1 && box.w > box.h;
	const beside = isRow ? [...upright, ...sideways] : [...sideways, ...upright];

	const obstacles = tables.map((table) => grown(boxOf(table), -1));
	const isClear = (copy) =>
		boxHolds(ROOM_BOX, copy) && !obstacles.some((other) => boxesMeet(other, copy));
	const candidates = [lastOffset, ...beside]
		.filter(Boolean)
		.map((offset) => originals.map((table) => moved(table, offset)));
	return (
		candidates.find((copies) => copies.map(boxOf).every(isClear)) ??
		placeInFreeSpot(originals, tables, view)
	);
}
