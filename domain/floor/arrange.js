import { ascending, sumOf } from "../lists.js";
import { boxAround, boxOf, centerOf, moved, offsetInRoom } from "./geometry.js";

const LENGTH_ALONG = { x: "w", y: "h" };

const placedAt = (table, axis, position) =>
	moved(table, { x: 0, y: 0, [axis]: position - boxOf(table)[axis] });

export function nudge(tables, wanted) {
	const offset = offsetInRoom(boxAround(tables), wanted);
	return tables.map((table) => moved(table, offset));
}

/** `share` is 0 for the left or top edges, 0.5 for the centres, and 1 for the right or bottom. */
export function align(tables, axis, share) {
	const group = boxAround(tables);
	const length = LENGTH_ALONG[axis];
	return tables.map((table) =>
		placedAt(table, axis, group[axis] + (group[length] - boxOf(table)[length]) * share),
	);
}

/** Makes the gaps equal, within the stretch that the tables already cover. */
export function spaceEvenly(tables, axis) {
	const group = boxAround(tables);
	const lengthOf = (table) => boxOf(table)[LENGTH_ALONG[axis]];
	const gap = (group[LENGTH_ALONG[axis]] - sumOf(tables, lengthOf)) / (tables.length - 1);
	const inOrder = [...tables].sort(ascending((table) => centerOf(table)[axis]));
	return inOrder.map((table, index) =>
		placedAt(table, axis, group[axis] + sumOf(inOrder.slice(0, index), lengthOf) + gap * index),
	);
}
