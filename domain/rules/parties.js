import { LIMITS } from "../limits.js";
import { isOpen, isSeated, openParties, REMOVED_STATUSES } from "../parties.js";
import { requirePhone } from "../phone.js";
import { quoteFor } from "../quote.js";
import { Refusal } from "../refusal.js";
import { withdrawSeating } from "../shifts.js";
import { requireRow, requireUnusedId, requireWithinLimit } from "../snapshot.js";
import { tableHolding, vacated } from "../tables.js";
import { laterOf } from "../time.js";
import { currentUsage, isAtLimit } from "../usage.js";
import { automaticTexts, withdrawQueuedTexts } from "./messages.js";

const NOT_NOTIFIED = { status: "waiting", notifiedAt: null, confirmedAt: null };
const NOT_CLOSED = { seatedAt: null, tableId: null, shiftId: null, closedAt: null };

function closedAlready(party) {
	const fate = isSeated(party) ? "is already seated" : "has already left the list";
	return new Refusal("party_closed", `${party.name} ${fate}.`);
}

export function requireOpenParty({ parties }, partyId) {
	const party = requireRow(parties, partyId, "party");
	if (!isOpen(party)) throw closedAlready(party);
	return party;
}

function requireRoomOnList(snapshot) {
	requireWithinLimit(openParties(snapshot).length + 1, LIMITS.openParties, "parties waiting");
}

function countParty(snapshot, now) {
	const usage = currentUsage(snapshot, now);
	if (isAtLimit(snapshot, now)) {
		throw new Refusal(
			"monthly_limit",
			`This month's ${usage.limit} free parties are used. Upgrade to add more.`,
		);
	}
	return { ...usage, partiesAdded: usage.partiesAdded + 1 };
}

const reachableAt = (phone, { newLinkToken }) => ({
	phone,
	optedOut: false,
	linkToken: (phone && newLinkToken?.()) ?? null,
});

export function addParty(snapshot, args, context) {
	const { id, name, size, notes = "", source = "walkin" } = args;
	const phone = requirePhone(args.phone, snapshot.restaurant.country);
	requireUnusedId(snapshot.parties, id);
	const usage = countParty(snapshot, context.now);
	requireRoomOnList(snapshot);
	const party = {
		id,
		restaurantId: snapshot.restaurant.id,
		name,
		size,
		notes,
		source,
		quotedMin: args.quotedMin ?? quoteFor(snapshot, size, context.at),
		createdAt: context.at,
		...NOT_NOTIFIED,
		...NOT_CLOSED,
		...reachableAt(phone, context),
	};
	return {
		usage,
		parties: [party],
		messages: automaticTexts(snapshot, party, "added", args, context),
	};
}

export function editParty(snapshot, args, context) {
	const { partyId, phone: typedPhone, skipText, ...edits } = args;
	const edited = { ...requireOpenParty(snapshot, partyId), ...edits };
	const phone =
		typedPhone === undefined ? edited.phone : requirePhone(typedPhone, snapshot.restaurant.country);
	if (phone === edited.phone) return { parties: [edited] };

	// Whatever was sent to the old number, or came from it, had nothing to do with this guest.
	const party = { ...edited, ...(edited.phone && NOT_NOTIFIED), ...reachableAt(phone, context) };
	return {
		parties: [party],
		messages: [
			...withdrawQueuedTexts(snapshot, partyId),
			...automaticTexts(snapshot, party, "added", args, context),
		],
	};
}

export function notifyParty(snapshot, args, context) {
	const party = requireOpenParty(snapshot, args.partyId);
	const status = party.status === "confirmed" ? "confirmed" : "notified";
	return {
		parties: [{ ...party, status, notifiedAt: laterOf(context.at, party.notifiedAt) }],
		messages: automaticTexts(snapshot, party, "ready", args, context),
	};
}

export const removed = (party, status, at) => ({
	...party,
	status,
	closedAt: laterOf(at, party.createdAt),
});

export function removeParty(snapshot, { partyId, status }, { at, waited }) {
	const party = requireRow(snapshot.parties, partyId, "party");
	// Housekeeping or another tablet may have removed it since, but this host knew why it left.
	if (waited && REMOVED_STATUSES.includes(party.status))
		return { parties: [{ ...party, ...(party.closedAt > at && { status }) }] };
	return { parties: [removed(requireOpenParty(snapshot, partyId), status, at)] };
}

function statusBeforeClosing({ confirmedAt, notifiedAt }) {
	if (confirmedAt) return "confirmed";
	return notifiedAt ? "notified" : "waiting";
}

export function restoreParty(snapshot, { partyId }, { at, waited }) {
	const party = requireRow(snapshot.parties, partyId, "party");
	if (isOpen(party)) throw new Refusal("party_open", `${party.name} is already on the list.`);
	if (waited && party.closedAt > at) throw closedAlready(party);
	requireRoomOnList(snapshot);
	const table = tableHolding(snapshot, partyId);
	return {
		parties: [{ ...party, ...NOT_CLOSED, status: statusBeforeClosing(party) }],
		tables: table ? [vacated(table, at)] : [],
		shifts: withdrawSeating(snapshot, partyId),
	};
}
