import { openParties } from "../parties.js";
import { isRunning } from "../shifts.js";
import { HOUR, laterOf, localDate, shiftTime } from "../time.js";
import { removed } from "./parties.js";
import { ended } from "./shifts.js";

export const forgottenPartiesBefore = (now) => shiftTime(now, -12 * HOUR);
export const idleShiftsBefore = (now) => shiftTime(now, -6 * HOUR);

/** Closes what the staff forgot to. Midnight by itself ends nothing. */
export function closeForgotten(snapshot, _args, { now }) {
	const today = localDate(now, snapshot.restaurant.timeZone);
	const isIdle = (shift) => laterOf(shift.startAt, shift.lastSeatedAt) <= idleShiftsBefore(now);
	const parties = openParties(snapshot)
		.filter((party) => party.createdAt <= forgottenPartiesBefore(now))
		.map((party) => removed(party, "cancelled", now));
	const shifts = snapshot.shifts
		.filter((shift) => isRunning(shift) && shift.date < today && isIdle(shift))
		.map((shift) => ended(shift, now));
	return parties.length || shifts.length ? { parties, shifts } : {};
}
