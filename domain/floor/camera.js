import { boxAround, centerOf, clamp, distanceBetween, grown } from "./geometry.js";
import { AISLE, ROOM, ZOOM } from "./measures.js";

// A camera is `{ x, y, scale }`: a point in the room shows at `point * scale + (x, y)`.

export function toRoom(camera, point) {
	"worklet";
	return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** The camera that shows `roomPoint` at `screenPoint`. */
function pinning(roomPoint, screenPoint, wantedScale) {
	"worklet";
	const scale = clamp(wantedScale, ZOOM.min, ZOOM.max);
	return { x: screenPoint.x - roomPoint.x * scale, y: screenPoint.y - roomPoint.y * scale, scale };
}

export function panned(camera, from, to) {
	"worklet";
	return pinning(toRoom(camera, from), to, camera.scale);
}

export function zoomed(camera, point, factor) {
	"worklet";
	return pinning(toRoom(camera, point), point, camera.scale * factor);
}

function midpoint([a, b]) {
	"worklet";
	return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** `from` and `to` each hold the two fingers. */
export function pinched(camera, from, to) {
	"worklet";
	const factor = distanceBetween(to[0], to[1]) / Math.max(distanceBetween(from[0], from[1]), 1);
	return pinning(toRoom(camera, midpoint(from)), midpoint(to), camera.scale * factor);
}

/** The middle of the view stays over the room, so that the room cannot be flung out of sight. */
export function keepRoomInView({ x, y, scale }, { width, height }) {
	"worklet";
	return {
		x: clamp(x, width / 2 - ROOM.width * scale, width / 2),
		y: clamp(y, height / 2 - ROOM.height * scale, height / 2),
		scale,
	};
}

/** `headroom` is kept clear above and below, in screen pixels, where the height allows. */
export function fitting(tables, { width, height }, headroom = 0) {
	if (tables.length === 0) return { x: 0, y: 0, scale: ZOOM.emptyRoom };
	const box = grown(boxAround(tables), AISLE * 0.75);
	const scale = Math.min(
		width / box.w,
		Math.max(height - headroom * 2, height * 0.7) / box.h,
		ZOOM.largestFit,
	);
	return pinning(centerOf(box), { x: width / 2, y: height / 2 }, scale);
}

export const boxInView = (camera, { width, height }) => ({
	...toRoom(camera, { x: 0, y: 0 }),
	w: width / camera.scale,
	h: height / camera.scale,
});
