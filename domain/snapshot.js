import { ascending, findById } from "./lists.js";
import { Refusal } from "./refusal.js";
import { DAY, HOUR, shiftTime } from "./time.js";
import { currentUsage } from "./usage.js";

// A snapshot is all of a restaurant's live data. A rule reads one and returns changes:
// `{ restaurant?, usage?, <collection>?: [whole rows], deleted?: { <collection>: [ids] } }`.

const byId = (row) => row.id;
const ORDER = {
	rooms: ascending((room) => room.order, byId),
	tables: ascending(
		(table) => table.label.length,
		(table) => table.label,
	),
	servers: ascending((server) => server.name, byId),
	shifts: ascending((shift) => shift.rotationOrder, byId),
	parties: ascending((party) => party.createdAt, byId),
	messages: ascending((message) => message.at, byId),
};

export const COLLECTIONS = Object.keys(ORDER);

/** How long anything about a guest is kept, on the server or on a device. */
export const RETENTION = 30 * DAY;

export const doneListStart = (now) => shiftTime(now, -12 * HOUR);
// Long enough to hold every shift that started today, on a 25-hour day too.
export const recentShiftsStart = (now) => shiftTime(now, -25 * HOUR);

// From the end, where new rows nearly always belong. A long queue does this hundreds of times over.
function insertInOrder(rows, newRows, order) {
	for (const row of [...newRows].sort(order)) {
		rows.splice(rows.findLastIndex((other) => order(other, row) <= 0) + 1, 0, row);
	}
	return rows;
}

export function applyChanges(snapshot, changes) {
	const { restaurant = snapshot.restaurant, usage = snapshot.usage, deleted = {} } = changes;
	const next = { ...snapshot, restaurant, usage };
	for (const name of COLLECTIONS) {
		const written = changes[name] ?? [];
		const replaced = new Set([...written.map(byId), ...(deleted[name] ?? [])]);
		if (replaced.size === 0) continue;
		const kept = snapshot[name].filter((row) => !replaced.has(row.id));
		next[name] = insertInOrder(kept, written, ORDER[name]);
	}
	return next;
}

export const emptyCollections = () => Object.fromEntries(COLLECTIONS.map((name) => [name, []]));

/** The snapshot without what has aged out of it by `now`. */
export function asOf(snapshot, now) {
	const [partiesFrom, shiftsFrom] = [doneListStart(now), recentShiftsStart(now)];
	const gone = new Set(
		snapshot.parties.filter(({ closedAt }) => closedAt && closedAt < partiesFrom).map(byId),
	);
	const without = (rows, partyIdOf) =>
		gone.size ? rows.filter((row) => !gone.has(partyIdOf(row))) : rows;
	return {
		...snapshot,
		parties: without(snapshot.parties, byId),
		messages: without(snapshot.messages, (message) => message.partyId),
		shifts: snapshot.shifts.filter(({ endAt }) => !endAt || endAt >= shiftsFrom),
		usage: currentUsage(snapshot, now),
	};
}

export function requireRow(rows, id, noun) {
	const row = findById(rows, id);
	if (!row) throw new Refusal("not_found", `That ${noun} is no longer there.`);
	return row;
}

export function requireUnusedId(rows, id) {
	if (findById(rows, id)) throw alreadyAdded();
}

export const alreadyAdded = () =>
	new Refusal("already_exists", "That has already been added.", "id");

export function requireWithinLimit(count, limit, nouns) {
	if (count > limit)
		throw new Refusal("too_many", `A restaurant can have ${limit} ${nouns} at most.`);
}
