import { ROOM } from "./measures.js";

// A frame is `{ x, y, w, h, rotation }`: a box by its top left corner, turned about its centre.
// Worklets also run on a device's UI thread. They are not hoisted, so each follows those it calls.

export function clamp(value, min, max) {
	"worklet";
	return Math.min(Math.max(value, min), max);
}

export function toHundredths(value) {
	"worklet";
	// Adding zero turns -0 into 0.
	return Math.round(value * 100) / 100 + 0;
}

export function roundTo(value, step) {
	"worklet";
	return Math.round(value / step) * step;
}

export function wrapAngle(degrees) {
	"worklet";
	return ((degrees % 360) + 360) % 360;
}

export function vectorBetween(from, to) {
	"worklet";
	return { x: to.x - from.x, y: to.y - from.y };
}

export function distanceBetween(a, b) {
	"worklet";
	return Math.hypot(a.x - b.x, a.y - b.y);
}

export function turn({ x, y }, degrees) {
	"worklet";
	const cos = Math.cos((degrees * Math.PI) / 180);
	const sin = Math.sin((degrees * Math.PI) / 180);
	return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function centerOf({ x, y, w, h }) {
	"worklet";
	return { x: x + w / 2, y: y + h / 2 };
}

/** From a point measured along the frame's own axes, from its centre, to the room. */
export function toRoomPoint(frame, local) {
	"worklet";
	const center = centerOf(frame);
	const turned = turn(local, frame.rotation);
	return { x: center.x + turned.x, y: center.y + turned.y };
}

export function toLocalPoint(frame, point) {
	"worklet";
	return turn(vectorBetween(centerOf(frame), point), -frame.rotation);
}

export function moved(frame, offset) {
	"worklet";
	return { ...frame, x: toHundredths(frame.x + offset.x), y: toHundredths(frame.y + offset.y) };
}

/** The upright box that holds a table. A circle's does not grow as it turns. */
export function boxOf(frame) {
	"worklet";
	const radius = frame.shape === "round" ? Math.min(frame.w, frame.h) / 2 : 0;
	const across = turn({ x: frame.w / 2 - radius, y: 0 }, frame.rotation);
	const down = turn({ x: 0, y: frame.h / 2 - radius }, frame.rotation);
	const halfW = Math.abs(across.x) + Math.abs(down.x) + radius;
	const halfH = Math.abs(across.y) + Math.abs(down.y) + radius;
	const center = centerOf(frame);
	return { x: center.x - halfW, y: center.y - halfH, w: halfW * 2, h: halfH * 2 };
}

export function boxBetween(a, b) {
	"worklet";
	return {
		x: Math.min(a.x, b.x),
		y: Math.min(a.y, b.y),
		w: Math.abs(a.x - b.x),
		h: Math.abs(a.y - b.y),
	};
}

export function boxAround(frames) {
	"worklet";
	const boxes = frames.map((frame) => boxOf(frame));
	return boxBetween(
		{ x: Math.min(...boxes.map(({ x }) => x)), y: Math.min(...boxes.map(({ y }) => y)) },
		{
			x: Math.max(...boxes.map(({ x, w }) => x + w)),
			y: Math.max(...boxes.map(({ y, h }) => y + h)),
		},
	);
}

export function grown(box, margin) {
	"worklet";
	return { x: box.x - margin, y: box.y - margin, w: box.w + margin * 2, h: box.h + margin * 2 };
}

export function boxesMeet(a, b) {
	"worklet";
	return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

export function boxHolds(outer, inner) {
	"worklet";
	// Positions are kept to hundredths.
	const { x, y, w, h } = grown(outer, 0.01);
	return inner.x >= x && inner.y >= y && inner.x + inner.w <= x + w && inner.y + inner.h <= y + h;
}

export const ROOM_BOX = { x: 0, y: 0, w: ROOM.width, h: ROOM.height };

/** As much of an offset as keeps the box inside the room. */
export function offsetInRoom(box, offset) {
	"worklet";
	return {
		x: clamp(offset.x, -box.x, ROOM.width - box.x - box.w),
		y: clamp(offset.y, -box.y, ROOM.height - box.y - box.h),
	};
}

export function keepInRoom(frame) {
	"worklet";
	return moved(frame, offsetInRoom(boxOf(frame), { x: 0, y: 0 }));
}
