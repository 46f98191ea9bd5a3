import { boxOf, roundTo } from "./geometry.js";
import { GRID, SNAP_DISTANCE } from "./measures.js";

export const NO_GUIDES = { x: null, y: null };

function edgesAndCenters({ x, y, w, h }) {
	"worklet";
	return { x: [x + w / 2, x, x + w], y: [y + h / 2, y, y + h] };
}

/** What a gesture can snap to: the neighbours' edges and centres, and how near is near enough. */
export function magnetsOf(neighbours, scale) {
	"worklet";
	const lines = neighbours.map((table) => edgesAndCenters(boxOf(table)));
	return {
		x: lines.flatMap(({ x }) => x),
		y: lines.flatMap(({ y }) => y),
		reach: SNAP_DISTANCE / scale,
	};
}

// A neighbour in reach wins over the grid, and earns a guide.
function pullAlong(stops, start, lines, reach) {
	"worklet";
	let best = null;
	for (const stop of stops) {
		for (const guide of lines) {
			const by = guide - stop;
			if (Math.abs(by) <= reach && (!best || Math.abs(by) < Math.abs(best.by) - 0.001))
				best = { by, guide };
		}
	}
	const toGrid = roundTo(start, GRID) - start;
	return best ?? { by: Math.abs(toGrid) <= reach ? toGrid : 0, guide: null };
}

/** Adjusts an offset so that the box lands on a magnet. `magnets` is null with snapping off. */
export function snapOffset(box, offset, magnets) {
	"worklet";
	if (!magnets) return { offset, guides: NO_GUIDES };
	const landed = { ...box, x: box.x + offset.x, y: box.y + offset.y };
	const stops = edgesAndCenters(landed);
	const x = pullAlong(stops.x, landed.x, magnets.x, magnets.reach);
	const y = pullAlong(stops.y, landed.y, magnets.y, magnets.reach);
	return { offset: { x: offset.x + x.by, y: offset.y + y.by }, guides: { x: x.guide, y: y.guide } };
}
