import { LIMITS } from "../limits.js";
import { ascending, findById } from "../lists.js";
import { tablesInRoom } from "../tables.js";
import { foldCase } from "../text.js";

function splitLabel(label) {
	const [, prefix, digits] = label.match(/^(.*?)(\d{0,6})$/);
	return { prefix, width: digits.length, number: digits ? Number(digits) : 1 };
}

/** Gives a function that hands out the label asked for or, if that is taken, the next free one. */
export function labelDispenser(tables) {
	const taken = new Set(tables.map((table) => foldCase(table.label)));
	return (wanted) => {
		const { prefix, width, number } = splitLabel(wanted);
		let label = wanted;
		for (let next = number + 1; taken.has(foldCase(label)); next += 1) {
			const digits = String(next).padStart(width, "0");
			label = [...prefix].slice(0, LIMITS.labelLength - digits.length).join("") + digits;
		}
		taken.add(foldCase(label));
		return label;
	};
}

/** Follows the selected table or the room's highest number. Later rooms start at their initial. */
export function nextLabel(snapshot, roomId, selected) {
	const room = findById(snapshot.rooms, roomId);
	const byNumber = ascending((table) => splitLabel(table.label).number);
	const last = selected ?? tablesInRoom(snapshot, roomId).sort(byNumber).at(-1);
	const initial = room.order > 0 && room.name.match(/\p{L}/u)?.[0].toUpperCase();
	return labelDispenser(snapshot.tables)(last?.label ?? `${initial || "T"}1`);
}
