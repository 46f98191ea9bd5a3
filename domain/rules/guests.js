import { LIMITS } from "../limits.js";
import { isOpen, openParties, openPartyWithPhone } from "../parties.js";
import { Refusal } from "../refusal.js";
import { requireRow } from "../snapshot.js";
import { isAtLimit } from "../usage.js";
import { addParty, removed } from "./parties.js";

// What guests do, from the guest page or by text. Only the server runs these.

/** Why nobody can join online at the moment, or undefined when they can. */
export function joinRefusal(snapshot, now) {
	const { remoteJoinEnabled, listOpen } = snapshot.restaurant;
	if (!listOpen) return new Refusal("list_closed", "The list is closed right now.");
	if (!remoteJoinEnabled) {
		return new Refusal("remote_join_off", "This list can't be joined online; please see the host.");
	}
	const full = isAtLimit(snapshot, now) || openParties(snapshot).length >= LIMITS.openParties;
	return full ? new Refusal("list_full", "List is full online; please see the host.") : undefined;
}

/** A phone that is on the list already keeps the place that it has. */
export function joinList(snapshot, { id, name, size, phone }, context) {
	if (openPartyWithPhone(snapshot, phone)) return {};
	const refusal = joinRefusal(snapshot, context.now);
	if (refusal) throw refusal;
	return addParty(snapshot, { id: id ?? context.id, name, size, phone, source: "remote" }, context);
}

function partiesAfter(party, intent, at) {
	if (intent === "cancel" && isOpen(party)) return [removed(party, "cancelled", at)];
	if (intent === "confirm" && party.status === "notified") {
		return [{ ...party, status: "confirmed", confirmedAt: at }];
	}
	return [];
}

export function receiveReply(snapshot, { partyId, body, intent, providerId = null }, { id, at }) {
	const party = requireRow(snapshot.parties, partyId, "party");
	const unread = {
		direction: "in",
		status: "received",
		template: null,
		failure: null,
		read: false,
	};
	return {
		parties: partiesAfter(party, intent, at),
		messages: [{ ...unread, id, partyId, body, providerId, at }],
	};
}

const TAPS = {
	confirm: "On my way (tapped on the guest page)",
	cancel: "Left the list (tapped on the guest page)",
};

/** A tap on the private link reaches the host as a reply. One that changes nothing is dropped. */
export function receiveTap(snapshot, { partyId, intent }, context) {
	const changes = receiveReply(snapshot, { partyId, intent, body: TAPS[intent] }, context);
	return changes.parties.length ? changes : {};
}

export const setOptedOut = ({ parties }, { phone, optedOut }) => ({
	parties: parties
		.filter((party) => party.phone === phone && party.optedOut !== optedOut)
		.map((party) => ({ ...party, optedOut })),
});

/** Who a text is for, of the phone's recent parties, oldest first. Restaurants share one number. */
export function addresseeOf(parties) {
	const open = parties.filter(isOpen);
	const ambiguous = new Set(open.map((party) => party.restaurantId)).size > 1;
	return { ambiguous, party: open.at(-1) ?? parties.at(-1) };
}
