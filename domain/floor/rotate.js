import { centerOf, keepInRoom, roundTo, vectorBetween, wrapAngle } from "./geometry.js";
import { ROTATION_STEP } from "./measures.js";

function bearing(frame, point) {
	"worklet";
	const { x, y } = vectorBetween(centerOf(frame), point);
	return (Math.atan2(y, x) * 180) / Math.PI;
}

/** Turns by the angle that the finger has swept, so a handle grabbed off-centre does not jump. */
export function rotateFrame(frame, from, to) {
	"worklet";
	const swept = bearing(frame, to) - bearing(frame, from);
	return keepInRoom({
		...frame,
		rotation: wrapAngle(roundTo(frame.rotation + swept, ROTATION_STEP)),
	});
}
