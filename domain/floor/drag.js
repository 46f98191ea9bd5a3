import { offsetInRoom } from "./geometry.js";
import { snapOffset } from "./snapping.js";

/** Where a selection's box goes when the finger has travelled `travel`: snapped, and in the room. */
export function dragBox(box, travel, magnets) {
	"worklet";
	const snapped = snapOffset(box, travel, magnets);
	const offset = offsetInRoom(box, snapped.offset);
	const guides = {
		x: offset.x === snapped.offset.x ? snapped.guides.x : null,
		y: offset.y === snapped.offset.y ? snapped.guides.y : null,
	};
	return { offset, guides };
}
