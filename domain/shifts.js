import { ascending, sumOf } from "./lists.js";
import { bestFit, isFree } from "./tables.js";
import { laterOf, localDate } from "./time.js";

export const isRunning = (shift) => !shift.endAt;
export const isActive = (shift, now) => isRunning(shift) && shift.startAt <= now;

export const sectionOf = ({ tables }, shift) =>
	tables.filter((table) => shift.tableIds.includes(table.id));

/** Ending a shift unassigns its tables, so only a running one can own a table. */
export const shiftOwning = ({ shifts }, tableId) =>
	shifts.find((shift) => shift.tableIds.includes(tableId));

export const runningShiftOf = ({ shifts }, serverId) =>
	shifts.find((shift) => shift.serverId === serverId && isRunning(shift));

export function todaysShifts({ shifts, restaurant }, now) {
	const today = localDate(now, restaurant.timeZone);
	return shifts.filter((shift) => isRunning(shift) || shift.date === today);
}

const byTurn = ascending(
	(shift) => shift.guestsSeated,
	(shift) => shift.lastSeatedAt ?? "",
	(shift) => shift.rotationOrder,
);

export function nextUp({ shifts, tables }, now) {
	const free = new Set(tables.filter(isFree).map((table) => table.id));
	return shifts
		.filter((shift) => isActive(shift, now) && shift.tableIds.some((id) => free.has(id)))
		.sort(byTurn)[0];
}

/** The next-up shift, and the smallest of its open tables that holds the party, if any does. */
export function suggestSeating(snapshot, guests, now) {
	const shift = nextUp(snapshot, now);
	return { shift, table: shift && bestFit(sectionOf(snapshot, shift), guests) };
}

/** An action that waited counts for the server that the host saw, whoever has the table now. */
export const shiftIdToCredit = (snapshot, { tableId, shiftId }, { waited }) =>
	waited && shiftId !== undefined ? shiftId : (shiftOwning(snapshot, tableId)?.id ?? null);

// A shift's totals follow from its list of seatings, so that undo and move leave them exact.
const withSeatings = (shift, seatings) => ({
	...shift,
	seatings,
	guestsSeated: sumOf(seatings, (seating) => seating.guests),
	lastSeatedAt: seatings.reduce((last, seating) => laterOf(seating.at, last), null),
});

/** The shifts that change when a seating comes to count for `shiftId` and for no other. */
export const creditSeating = ({ shifts }, seating, shiftId) =>
	shifts.flatMap((shift) => {
		const others = shift.seatings.filter(({ id }) => id !== seating.id);
		const counted = others.length < shift.seatings.length;
		if (counted === (shift.id === shiftId)) return [];
		return withSeatings(shift, counted ? others : [...others, seating]);
	});

export const withdrawSeating = (snapshot, id) => creditSeating(snapshot, { id }, null);

export const rotationIds = ({ shifts }) => shifts.filter(isRunning).map(({ id }) => id);
