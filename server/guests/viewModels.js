import { LIMITS } from "@porchlight/domain/limits.js";
import { isOpen, openParties, placeInLine } from "@porchlight/domain/parties.js";
import { quoteFor, USUAL_PARTY_SIZE } from "@porchlight/domain/quote.js";
import { joinRefusal } from "@porchlight/domain/rules/guests.js";
import { guestPagePath, partyPath } from "@porchlight/domain/templates.js";
import { formatClock, formatMinutes, inZone, MINUTE, msBetween } from "@porchlight/domain/time.js";

// These pick what a page may show. A template never sees the snapshot, which holds other guests.

const QUIET_AFTER = 2 * MINUTE;

const pageOf = ({ restaurant }, { now, asOf }) => ({
	restaurantName: restaurant.name,
	restaurantPath: guestPagePath(restaurant),
	asOf: `${formatClock(asOf, restaurant)} on ${inZone(asOf, restaurant.timeZone).format("MMM D")}`,
	quiet: msBetween(asOf, now) > QUIET_AFTER,
});

export function restaurantView(snapshot, times) {
	const sizes = Array.from({ length: LIMITS.remotePartySize }, (_, index) => index + 1);
	const quotes = sizes.map((size) => quoteFor(snapshot, size, times.now));
	return {
		...pageOf(snapshot, times),
		slug: snapshot.restaurant.publicSlug,
		listOpen: snapshot.restaurant.listOpen,
		waiting: openParties(snapshot).length,
		size: USUAL_PARTY_SIZE,
		waitsBySize: quotes.map((minutes) => (minutes ? formatMinutes(minutes) : "No wait")),
		whyNotJoin: joinRefusal(snapshot, times.now)?.message,
	};
}

export const partyView = (snapshot, party, times) => ({
	...pageOf(snapshot, times),
	path: partyPath(party),
	name: party.name,
	size: party.size,
	status: party.status,
	isOpen: isOpen(party),
	position: placeInLine(snapshot, party.id),
	joinedAt: formatClock(party.createdAt, snapshot.restaurant),
	quoted: formatMinutes(party.quotedMin),
});
