import { chairsAround } from "@porchlight/domain/floor/chairs.js";
import { toRoomPoint, turn } from "@porchlight/domain/floor/geometry.js";
import { CHAIR } from "@porchlight/domain/floor/measures.js";

const CORNER_RADIUS = 14;

export function cornerRadiusOf({ shape, w, h }) {
	"worklet";
	return shape === "round" ? Math.min(w, h) / 2 : CORNER_RADIUS;
}

function trace(table) {
	const at = (x, y) =>
		Object.values(toRoomPoint(table, { x, y }))
			.map((value) => value.toFixed(1))
			.join(" ");
	const [right, bottom] = [table.w / 2, table.h / 2];
	const r = cornerRadiusOf(table);
	const arc = `A${r} ${r} 0 0 1 `;

	const top = [
		`M${at(right - r, -bottom)}${arc}${at(right, r - bottom)}`,
		`L${at(right, bottom - r)}${arc}${at(right - r, bottom)}`,
		`L${at(r - right, bottom)}${arc}${at(-right, bottom - r)}`,
		`L${at(-right, r - bottom)}${arc}${at(r - right, -bottom)}Z`,
	].join("");

	// A chair is a short line, which a thick stroke with round caps turns into a seat.
	const chairs = chairsAround(table).map(({ x, y, width, rotation }) => {
		const half = turn({ x: Math.max(width - CHAIR.depth, 0.2) / 2, y: 0 }, rotation);
		return `M${at(x - half.x, y - half.y)}L${at(x + half.x, y + half.y)}`;
	});

	return { top, chairs };
}

const traced = new WeakMap();

/** SVG path data, in floor units, for a table's `top` and for each of its `chairs`. */
export function pathsOf(table) {
	if (!traced.has(table)) traced.set(table, trace(table));
	return traced.get(table);
}
