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
import { readMessages } from "./messages.js";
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
		// The guests are here, so what they texted on the way needs no badge.
		...readMessages(snapshot, { partyId: party.id, through: seatedAt }, context),
		tables,
		parties: [
			{ ...party, status: "seated", seatedAt, closedAt: seatedAt, tableId: args.tableId, shiftId },
		],
		shifts: creditSeating(snapshot, { id: party.id, guests: party.size, at }, shiftId),
	};
}

/** What a host who seated guests offline should be told about their table, if anything. */
export function tableNotice(table, partyId, context) {
	if (!table) return "That table has been deleted. The guests still count as seated.";
	if (!winsTable(table, context))
		return `Another device changed it later, so ${describeState(table)}.`;
	if (isFree(table) || (partyId && table.currentPartyId === partyId)) return undefined;
	return `Another device had ${table.label} in use. The map now shows these guests there.`;
}

function partyNotice(snapshot, party, table, override) {
	if (!isOpen(party) && !isSeated(party))
		return "The party had been taken off the list. It is seated now.";
	return override ? undefined : warningsForParty(snapshot, table, party)[0]?.message;
}

// A party that was seated offline really is sitting, so nothing that happened since refuses it.
function placeAfterWaiting(snapshot, party, args, context) {
	if (
		isSeated(party) &&
		laterOf(party.seatedAt, tableHolding(snapshot, party.id)?.stateAt) > context.at
	) {
		const [seatedAt] = [party.seatedAt, laterOf(context.at, party.createdAt)].sort();
		return {
			parties: [{ ...party, seatedAt, closedAt: seatedAt }],
			notice: "Another device placed this party later, and the map shows that.",
		};
	}
	const table = findById(snapshot.tables, args.tableId);
	const notice =
		tableNotice(table, party.id, context) ?? partyNotice(snapshot, party, table, args.override);
	return { ...placeParty(snapshot, party, args, context), notice };
}

function placeNow(snapshot, party, args, context) {
	const table = requireRow(snapshot.tables, args.tableId, "table");
	requireSeatable(table, warningsForParty(snapshot, table, party), args.override);
	return placeParty(snapshot, party, args, context);
}

export function seatParty(snapshot, args, context) {
	return context.waited
		? placeAfterWaiting(
				snapshot,
				requireRow(snapshot.parties, args.partyId, "party"),
				args,
				context,
			)
		: placeNow(snapshot, requireOpenParty(snapshot, args.partyId), args, context);
}

export function moveParty(snapshot, args, context) {
	const party = requireRow(snapshot.parties, args.partyId, "party");
	if (!isSeated(party)) throw new Refusal("party_not_seated", `${party.name} isn't seated.`);
	return (context.waited ? placeAfterWaiting : placeNow)(snapshot, party, args, context);
}

export const seatingAsSeen = (snapshot, { tableId }) => ({
	shiftId: shiftOwning(snapshot, tableId)?.id ?? null,
});
