import { findById } from "../lists.js";
import { isOpen, isSeated } from "../parties.js";
import { Refusal } from "../refusal.js";
import { creditSeating, shiftIdToCredit, shiftOwning } from "../shifts.js";
import { requireRow } from "../snapshot.js";
import {
	describeState,
	isFree,
	tableHolding,
	vacated,
	warningsForParty,
	winsTable,
} from "../tables.js";
import { laterOf } from "../time.js";
import { requireOpenParty } from "./parties.js";

export function requireSeatable(table, [warning], override) {
	if (!isFree(table))
		throw new Refusal("table_not_open", `${describeState(table)}. Choose an open table.`);
	if (warning && !override) throw new Refusal(warning.code, warning.message);
}

function placeParty(snapshot, party, args, context) {
	const { at } = context;
	const from = tableHolding(snapshot, party.id);
	const to = findById(snapshot.tables, args.tableId);
	const seatedAt = party.seatedAt ?? laterOf(at, party.createdAt);
	const shiftId = shiftIdToCredit(snapshot, args, context);

	const tables = from && from !== to ? [vacated(from, at)] : [];
	if (to && winsTable(to, context)) {
		const guests = { seatedAt, currentPartyId: party.id, guestCount: party.size };
		tables.push({
			...to,
			...guests,
			state: from?.state ?? "seated",
			stateAt: laterOf(at, to.stateAt),
		});
	}
	return {
		tables,
		parties: [
			{ ...party, status: "seated", seatedAt, closedAt: seatedAt, tableId: args.tableId, shiftId },
		],
		shifts: creditSeating(snapshot, { id: party.id, guests: party.size, at }, shiftId),
	};
}

function whatChangedMeanwhile(snapshot, party, table, context) {
	if (!table) return "That table has been deleted. The party stays seated.";
	if (!winsTable(table, context)) {
		return `Another device changed ${table.label} later, and the map shows that. The party stays seated.`;
	}
	if (!isFree(table) && table.currentPartyId !== party.id) {
		return `Another device had ${table.label} in use. The map now shows this party there.`;
	}
	if (!isOpen(party) && !isSeated(party))
		return "The party had been taken off the list. It is seated now.";
	return undefined;
}

// A party that was seated offline really is sitting, so nothing that happened since refuses it.
function placeAfterWaiting(snapshot, party, args, context) {
	if (isSeated(party) && party.seatedAt > context.at) {
		const seatedAt = laterOf(context.at, party.createdAt);
		return {
			parties: [{ ...party, seatedAt, closedAt: seatedAt }],
			notice: "Another device seated this party later, and the map shows that.",
		};
	}
	const table = findById(snapshot.tables, args.tableId);
	const notice =
		whatChangedMeanwhile(snapshot, party, table, context) ??
		(args.override ? undefined : warningsForParty(snapshot, table, party)[0]?.message);
	return { ...placeParty(snapshot, party, args, context), notice };
}

const placing = (requireReady) => (snapshot, args, context) => {
	const party = requireRow(snapshot.parties, args.partyId, "party");
	if (context.waited) return placeAfterWaiting(snapshot, party, args, context);
	requireReady(snapshot, party);
	const table = requireRow(snapshot.tables, args.tableId, "table");
	requireSeatable(table, warningsForParty(snapshot, table, party), args.override);
	return placeParty(snapshot, party, args, context);
};

export const seatParty = placing((snapshot, party) => requireOpenParty(snapshot, party.id));

export const moveParty = placing((_snapshot, party) => {
	if (!isSeated(party)) throw new Refusal("party_not_seated", `${party.name} isn't seated.`);
});

export const seatingAsSeen = (snapshot, { tableId }) => ({
	shiftId: shiftOwning(snapshot, tableId)?.id ?? null,
});
