import { ascending } from "./lists.js";
import { isUnread } from "./messages.js";
import { doneListStart } from "./snapshot.js";
import { foldForSearch } from "./text.js";
import { elapsedMinutes, MINUTE, msBetween } from "./time.js";

const OPEN_STATUSES = ["waiting", "notified", "confirmed"];
export const REMOVED_STATUSES = ["cancelled", "noshow"];
export const PARTY_STATUSES = [...OPEN_STATUSES, "seated", ...REMOVED_STATUSES];

export const isOpen = (party) => OPEN_STATUSES.includes(party.status);
export const isSeated = (party) => party.status === "seated";
export const canText = (party) => Boolean(party.phone) && !party.optedOut;
export const waitMinutes = (party) => msBetween(party.createdAt, party.seatedAt) / MINUTE;
export const isPastQuote = (party, now) => elapsedMinutes(party.createdAt, now) > party.quotedMin;

export const openParties = ({ parties }) => parties.filter(isOpen);

export const openPartyWithPhone = (snapshot, phone) =>
	phone ? openParties(snapshot).findLast((party) => party.phone === phone) : undefined;

export const placeInLine = (snapshot, partyId) =>
	openParties(snapshot).findIndex((party) => party.id === partyId) + 1;

/** The open parties, and those who cancelled by themselves until a host has seen that. */
export function partiesOnList({ parties, messages }) {
	const unread = messages.filter(isUnread);
	const leftUnseen = (party) =>
		party.status === "cancelled" &&
		unread.some(({ partyId, at }) => partyId === party.id && at === party.closedAt);
	return parties.filter((party) => isOpen(party) || leftUnseen(party));
}

/** Those who left the list in the last 12 hours, latest first. */
export function doneParties({ parties }, now) {
	const from = doneListStart(now);
	return parties
		.filter(({ closedAt }) => closedAt >= from)
		.sort(ascending(({ closedAt }) => closedAt))
		.reverse();
}

export function matchesSearch(party, search) {
	const wanted = foldForSearch(search);
	// E.164 drops the 0 that local numbers start with in most countries.
	const digits = wanted.match(/^\+?0?(\d+)$/)?.[1];
	return (
		foldForSearch(party.name).includes(wanted) || Boolean(digits && party.phone?.includes(digits))
	);
}
