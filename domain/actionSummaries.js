import { findById } from "./lists.js";
import { TABLE_STATE_NAMES } from "./tables.js";

const details = (...parts) => parts.filter(Boolean).join(" · ");

const SUMMARIES = {
	addParty: ({ name, size, phone, notes }) =>
		details(`Add ${name}, party of ${size}`, phone, notes),
	editParty: ({ party, name, size, phone, notes }) =>
		details(`Edit ${party}`, name, size && `party of ${size}`, phone, notes),
	notifyParty: ({ party }) => `Notify ${party}`,
	removeParty: ({ party }) => `Remove ${party}`,
	restoreParty: ({ party }) => `Put ${party} back on the list`,
	seatParty: ({ party, table }) => `Seat ${party} at ${table}`,
	moveParty: ({ party, table }) => `Move ${party} to ${table}`,
	setTableState: ({ table, state }) => `Mark ${table} ${TABLE_STATE_NAMES[state].toLowerCase()}`,
	sendMessage: ({ party, body }) => `Text ${party}: “${body}”`,
	readMessages: ({ party }) => `Mark replies from ${party} as read`,
	retryMessage: ({ party }) => `Send a text to ${party} again`,
	editRestaurant: () => "Change the restaurant's settings",
	addServer: ({ name }) => `Add the server ${name}`,
	editServer: ({ server }) => `Edit the server ${server}`,
	startShift: ({ server }) => `Start a shift for ${server}`,
	editShift: () => "Change a shift",
	endShift: () => "End a shift",
	reorderRotation: () => "Reorder the rotation",
};

/** An action in a host's words, made at the tap while the rows that it names still exist. */
export function summariseAction({ parties, tables, servers }, name, args) {
	const names = {
		party: findById(parties, args.partyId)?.name,
		table: findById(tables, args.tableId)?.label,
		server: findById(servers, args.serverId)?.name,
	};
	return SUMMARIES[name]?.({ ...args, ...names }) ?? "Edit the floor map";
}
