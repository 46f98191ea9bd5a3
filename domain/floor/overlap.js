import { boxesMeet, boxOf, toRoomPoint, turn, vectorBetween } from "./geometry.js";

// Tables that are pushed together touch, and that is not an overlap.
const TOLERANCE = 0.5;

function outlineOf(table) {
	const radius = table.shape === "round" ? Math.min(table.w, table.h) / 2 : 0;
	const corners = [
		[1, 1],
		[-1, 1],
		[-1, -1],
		[1, -1],
	];
	return corners.flatMap(([sideX, sideY], quarter) =>
		(radius ? [0, 15, 30, 45, 60, 75, 90] : [0]).map((degrees) => {
			const arc = turn({ x: radius, y: 0 }, quarter * 90 + degrees);
			return toRoomPoint(table, {
				x: sideX * (table.w / 2 - radius) + arc.x,
				y: sideY * (table.h / 2 - radius) + arc.y,
			});
		}),
	);
}

// Two convex outlines are apart when one lies wholly outside an edge of the other.
const hasSeparatingEdge = (outline, other) =>
	outline.some((start, index) => {
		const edge = vectorBetween(start, outline[(index + 1) % outline.length]);
		const length = Math.hypot(edge.x, edge.y);
		const depthOf = (point) =>
			(edge.x * (point.y - start.y) - edge.y * (point.x - start.x)) / length;
		return length > TOLERANCE && other.every((point) => depthOf(point) < TOLERANCE);
	});

function overlap(a, b) {
	const [first, second] = [outlineOf(a), outlineOf(b)];
	return !hasSeparatingEdge(first, second) && !hasSeparatingEdge(second, first);
}

export function overlappingIds(tables) {
	const boxes = tables.map(boxOf);
	const ids = new Set();
	for (let a = 0; a < tables.length; a += 1) {
		for (let b = 0; b < a; b += 1) {
			if (boxesMeet(boxes[a], boxes[b]) && overlap(tables[a], tables[b]))
				ids.add(tables[a].id).add(tables[b].id);
		}
	}
	return ids;
}
