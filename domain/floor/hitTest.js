import { toLocalPoint } from "./geometry.js";
import { TOUCH_TARGET } from "./measures.js";

const SIDES = [-1, 0, 1];
export const RESIZE_HANDLES = SIDES.flatMap((y) => SIDES.map((x) => ({ x, y }))).filter(
	({ x, y }) => x || y,
);

/**
 * Where a selected table's handles stand, along its own axes. They keep a finger's width from the
 * table and from each other at any zoom, so the smallest table can still be picked up and moved.
 */
export function handleLayout(frame, scale) {
	"worklet";
	const finger = TOUCH_TARGET / scale;
	const reachX = Math.max(frame.w, finger) / 2 + finger / 2;
	const reachY = Math.max(frame.h, finger) / 2 + finger / 2;
	return { reachX, reachY, rotateY: -reachY - finger };
}

/** "rotate", one of RESIZE_HANDLES, or undefined. */
export function handleAt(frame, point, scale) {
	"worklet";
	const local = toLocalPoint(frame, point);
	const { reachX, reachY, rotateY } = handleLayout(frame, scale);
	const isAt = (x, y) =>
		Math.max(Math.abs(local.x - x), Math.abs(local.y - y)) < TOUCH_TARGET / 2 / scale;
	if (isAt(0, rotateY)) return "rotate";
	return RESIZE_HANDLES.find(({ x, y }) => isAt(x * reachX, y * reachY));
}

/** The table under a finger. One that is drawn smaller than a finger still takes a finger's room. */
export function tableAt(tables, point, scale) {
	"worklet";
	const finger = TOUCH_TARGET / scale;
	let nearest;
	let shortest = Infinity;
	for (const table of tables) {
		const local = toLocalPoint(table, point);
		const [x, y] = [Math.abs(local.x), Math.abs(local.y)];
		if (x > Math.max(table.w, finger) / 2 || y > Math.max(table.h, finger) / 2) continue;
		const miss = Math.hypot(Math.max(x - table.w / 2, 0), Math.max(y - table.h / 2, 0));
		// Among equals the later table is the one drawn on top.
		if (miss <= shortest) [nearest, shortest] = [table, miss];
	}
	return nearest;
}
