import { ascending } from "../lists.js";
import { Refusal } from "../refusal.js";
import { isRunning, runningShiftOf } from "../shifts.js";
import { requireRow, requireUnusedId } from "../snapshot.js";
import { localDate } from "../time.js";

export const ended = (shift, at) => ({ ...shift, endAt: at, tableIds: [] });

function requireRunningShift({ shifts }, shiftId) {
	const shift = requireRow(shifts, shiftId, "shift");
	if (!isRunning(shift)) throw new Refusal("shift_ended", "That shift has already ended.");
	return shift;
}

/** Saves a shift, and takes its tables from whoever else had them. */
function saveShift({ shifts, tables, restaurant }, shift) {
	const tableIds = [...new Set(shift.tableIds)];
	for (const id of tableIds) requireRow(tables, id, "table");
	const isLeft = (id) => !tableIds.includes(id);
	const others = shifts
		.filter((other) => other.id !== shift.id && !other.tableIds.every(isLeft))
		.map((other) => ({ ...other, tableIds: other.tableIds.filter(isLeft) }));
	const date = localDate(shift.startAt, restaurant.timeZone);
	return { shifts: [{ ...shift, tableIds, date }, ...others] };
}

export function startShift(snapshot, { id, serverId, startAt, tableIds = [] }, { at }) {
	const server = requireRow(snapshot.servers, serverId, "server");
	requireUnusedId(snapshot.shifts, id);
	if (!server.active) throw new Refusal("server_retired", `${server.name} has been retired.`);
	if (runningShiftOf(snapshot, serverId))
		throw new Refusal("shift_running", `${server.name} is already on a shift.`);
	return saveShift(snapshot, {
		id,
		serverId,
		startAt: startAt ?? at,
		endAt: null,
		tableIds,
		rotationOrder: (snapshot.shifts.findLast(isRunning)?.rotationOrder ?? -1) + 1,
		seatings: [],
		guestsSeated: 0,
		lastSeatedAt: null,
	});
}

export const editShift = (snapshot, { shiftId, ...edits }) =>
	saveShift(snapshot, { ...requireRunningShift(snapshot, shiftId), ...edits });

export const endShift = (snapshot, { shiftId }, { at }) => ({
	shifts: [ended(requireRunningShift(snapshot, shiftId), at)],
});

/** A shift that the list leaves out, such as one just started on another tablet, goes last. */
export function reorderRotation({ shifts }, { shiftIds }) {
	const place = ({ id }) => (shiftIds.includes(id) ? shiftIds.indexOf(id) : shiftIds.length);
	const rotation = shifts.filter(isRunning).sort(ascending(place, (shift) => shift.rotationOrder));
	return { shifts: rotation.map((shift, rotationOrder) => ({ ...shift, rotationOrder })) };
}
