import { LIMITS } from "./limits.js";
import { localMonth } from "./time.js";

const NEAR_LIMIT = 80;

/** The usage as it stands now: months end and licenses expire without anyone writing anything. */
export function currentUsage({ usage, restaurant }, now) {
	const month = localMonth(now, restaurant.timeZone);
	return {
		month,
		partiesAdded: month === usage.month ? usage.partiesAdded : 0,
		limit: tierOf(usage.unlimitedUntil, now) === "starter" ? LIMITS.starterPartiesPerMonth : null,
		unlimitedUntil: usage.unlimitedUntil,
	};
}

export const tierOf = (expiresAt, now) => (expiresAt && expiresAt > now ? "unlimited" : "starter");

export function usageLevel({ partiesAdded, limit }) {
	if (limit === null || partiesAdded < NEAR_LIMIT) return "fine";
	return partiesAdded >= limit ? "full" : "near";
}

export const isAtLimit = (snapshot, now) => usageLevel(currentUsage(snapshot, now)) === "full";
