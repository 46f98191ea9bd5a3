import { LIMITS } from "./limits.js";
import { isSeated, openParties, waitMinutes } from "./parties.js";
import { medianOf, tallyOf } from "./tally.js";
import { HOUR, shiftTime } from "./time.js";

export const USUAL_PARTY_SIZE = 2;
export const QUOTE_STEP = 5;
const MINUTES_PER_PARTY_AHEAD = 5;

export function quoteFor(snapshot, size, now) {
	const anHourAgo = shiftTime(now, -HOUR);
	const recent = snapshot.parties.filter((party) => isSeated(party) && party.seatedAt >= anHourAgo);
	const ahead = openParties(snapshot).filter((party) => party.size >= size);
	const minutes = recent.length
		? medianOf(tallyOf(recent.map(waitMinutes))) + ahead.length * MINUTES_PER_PARTY_AHEAD
		: snapshot.restaurant.defaultQuoteMin;
	return Math.min(Math.round(minutes / QUOTE_STEP) * QUOTE_STEP, LIMITS.quoteMin);
}
