import {
	boxHolds,
	boxOf,
	clamp,
	ROOM_BOX,
	roundTo,
	toHundredths,
	toRoomPoint,
	turn,
} from "./geometry.js";
import { GRID, TABLE_SIZE } from "./measures.js";
import { NO_GUIDES, snapOffset } from "./snapping.js";

// A handle is `{ x, y }`, each -1, 0 or 1: which side of the table it pulls, in the table's own axes.

function withOppositeSidePinned(frame, handle, w, h) {
	"worklet";
	const center = toRoomPoint(frame, {
		x: (handle.x * (w - frame.w)) / 2,
		y: (handle.y * (h - frame.h)) / 2,
	});
	return { ...frame, w, h, x: toHundredths(center.x - w / 2), y: toHundredths(center.y - h / 2) };
}

function wantedSize(frame, handle, travel, gridReach) {
	"worklet";
	const pull = turn(travel, -frame.rotation);
	const side = (length, by) => {
		const wanted = length + by;
		const onGrid = roundTo(wanted, GRID);
		return by !== 0 && Math.abs(onGrid - wanted) <= gridReach ? onGrid : wanted;
	};
	const w = side(frame.w, pull.x * handle.x);
	const h = side(frame.h, pull.y * handle.y);
	if (frame.shape !== "round" || !handle.x || !handle.y) {
		return {
			w: clamp(w, TABLE_SIZE.min, TABLE_SIZE.max),
			h: clamp(h, TABLE_SIZE.min, TABLE_SIZE.max),
		};
	}
	// A corner keeps a circle a circle. The sides stretch it into an oval.
	const factor = clamp(
		(w + h) / (frame.w + frame.h),
		TABLE_SIZE.min / Math.min(frame.w, frame.h),
		TABLE_SIZE.max / Math.max(frame.w, frame.h),
	);
	return { w: frame.w * factor, h: frame.h * factor };
}

/** Grows toward the size a unit at a time from the far end, so a wall stops it and moves nothing. */
function growWithinRoom(frame, handle, size) {
	"worklet";
	const steps = Math.ceil(Math.max(Math.abs(size.w - frame.w), Math.abs(size.h - frame.h)));
	for (let step = steps; step > 0; step -= 1) {
		const w = Math.round(frame.w + ((size.w - frame.w) * step) / steps);
		const h = Math.round(frame.h + ((size.h - frame.h) * step) / steps);
		const resized = withOppositeSidePinned(frame, handle, w, h);
		if (boxHolds(ROOM_BOX, boxOf(resized))) return resized;
	}
	return frame;
}

/** The frame once a handle has travelled `travel` from where it was grabbed. */
export function resizeFrame(frame, handle, travel, magnets) {
	"worklet";
	// A slanted table's sides meet no line of the room, so its size snaps instead.
	if (frame.rotation % 90 !== 0) {
		const size = wantedSize(frame, handle, travel, magnets ? magnets.reach : 0);
		return { frame: growWithinRoom(frame, handle, size), guides: NO_GUIDES };
	}
	const grip = toRoomPoint(frame, { x: (handle.x * frame.w) / 2, y: (handle.y * frame.h) / 2 });
	const { offset, guides } = snapOffset({ ...grip, w: 0, h: 0 }, travel, magnets);
	const pulls = turn(handle, frame.rotation);
	return {
		frame: growWithinRoom(frame, handle, wantedSize(frame, handle, offset, 0)),
		guides: { x: Math.round(pulls.x) ? guides.x : null, y: Math.round(pulls.y) ? guides.y : null },
	};
}

/** For buttons: a new size about the same centre. */
export const resizeInPlace = (frame, { w = frame.w, h = frame.h }) =>
	withOppositeSidePinned(frame, { x: 0, y: 0 }, w, h);
