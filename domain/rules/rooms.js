import { LIMITS } from "../limits.js";
import { moveItem } from "../lists.js";
import { Refusal } from "../refusal.js";
import { requireRow, requireUnusedId, requireWithinLimit } from "../snapshot.js";
import { tablesInRoom } from "../tables.js";
import { foldCase } from "../text.js";
import { arrangeTables } from "./layout.js";

const numbered = (rooms) => rooms.map((room, order) => ({ ...room, order }));

function requireOwnName(rooms, { id, name }) {
	const twin = rooms.find((room) => room.id !== id && foldCase(room.name) === foldCase(name));
	if (twin) throw new Refusal("name_taken", `There is already a room called ${twin.name}.`, "name");
}

export function addRoom({ rooms, restaurant }, { id, name }) {
	requireUnusedId(rooms, id);
	requireWithinLimit(rooms.length + 1, LIMITS.rooms, "rooms");
	requireOwnName(rooms, { id, name });
	return { rooms: [{ id, restaurantId: restaurant.id, name, order: rooms.length }] };
}

export function editRoom({ rooms }, { roomId, ...edits }) {
	const before = requireRow(rooms, roomId, "room");
	const room = { ...before, ...edits };
	requireOwnName(rooms, room);
	const renamed = rooms.map((other) => (other === before ? room : other));
	return { rooms: numbered(moveItem(renamed, before.order, room.order)) };
}

export function deleteRoom(snapshot, { roomId }) {
	const room = requireRow(snapshot.rooms, roomId, "room");
	const remove = tablesInRoom(snapshot, roomId).map((table) => table.id);
	const { deleted, ...changes } = arrangeTables(snapshot, { remove });
	return {
		...changes,
		rooms: numbered(snapshot.rooms.filter((other) => other !== room)),
		deleted: { ...deleted, rooms: [roomId] },
	};
}
