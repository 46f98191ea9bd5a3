import { ascending, sumOf } from "./lists.js";
import { countOf } from "./text.js";
import { laterOf } from "./time.js";

const NEXT_STATES = {
	open: ["seated", "blocked", "closed"],
	seated: ["checkdown", "open"],
	checkdown: ["open"],
	blocked: ["open"],
	closed: ["open"],
};

export const TABLE_STATES = Object.keys(NEXT_STATES);
export const TABLE_SHAPES = ["round", "rect"];
export const TABLE_STATE_NAMES = {
	open: "Open",
	seated: "Seated",
	checkdown: "Check-down",
	blocked: "Blocked",
	closed: "Closed",
};

export const canBecome = (table, state) => NEXT_STATES[table.state].includes(state);
export const isFree = (table) => table.state === "open";
export const isOccupied = ({ state }) => state === "seated" || state === "checkdown";
export const fits = (table, guests) => isFree(table) && table.seats >= guests;

export const describeState = (table) =>
	`${table.label} is ${TABLE_STATE_NAMES[table.state].toLowerCase()}`;

export const tableHolding = ({ tables }, partyId) =>
	tables.find((table) => table.currentPartyId === partyId);

export const tablesInRoom = ({ tables }, roomId) =>
	tables.filter((table) => table.roomId === roomId);

export const bestFit = (tables, guests) =>
	tables.filter((table) => fits(table, guests)).sort(ascending((table) => table.seats))[0];

export const seatedGuests = ({ tables }) =>
	sumOf(tables.filter(isOccupied), (table) => table.guestCount);

export const seatCount = (tables) =>
	sumOf(tables, (table) => (table.state === "closed" ? 0 : table.seats));

export function capacityLevel(seated, capacity) {
	if (seated >= capacity) return "full";
	return seated * 10 >= capacity * 9 ? "near" : "fine";
}

/** What a host has to confirm before `guests` sit at a table. `arriving` are new to the room. */
export function seatingWarnings(snapshot, table, guests, arriving = guests) {
	const { capacity } = snapshot.restaurant;
	const total = seatedGuests(snapshot) + arriving;
	return [
		guests > table.seats && {
			code: "table_too_small",
			message: `${table.label} has ${countOf(table.seats, "seat")}, and this is a party of ${guests}.`,
		},
		arriving > 0 &&
			total > capacity && {
				code: "over_capacity",
				message: `That makes ${total} guests seated, over your capacity of ${capacity}.`,
			},
	].filter(Boolean);
}

export const warningsForParty = (snapshot, table, party) =>
	seatingWarnings(snapshot, table, party.size, tableHolding(snapshot, party.id) ? 0 : party.size);

export const NOBODY_SEATED = { seatedAt: null, currentPartyId: null, guestCount: 0 };

export const vacated = (table, at) => ({
	...table,
	...NOBODY_SEATED,
	state: "open",
	stateAt: laterOf(at, table.stateAt),
});

/** The last write wins, by the time of the tap and not by the order of arrival. */
export const winsTable = (table, { at, waited }) =>
	!waited || !table.stateAt || at >= table.stateAt;
