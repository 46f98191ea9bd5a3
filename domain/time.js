import moment from "moment-timezone";

// Times travel as ISO strings in UTC, so `<` and `>` put them in order.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (time) => new Date(time).toISOString();
export const shiftTime = (time, ms) => toIso(Date.parse(time) + ms);
export const msBetween = (from, to) => Date.parse(to) - Date.parse(from);
export const laterOf = (a, b) => (b && b > a ? b : a);

export const elapsedMinutes = (from, to) => Math.max(0, Math.floor(msBetween(from, to) / MINUTE));

export const inZone = (time, timeZone) => moment.tz(Date.parse(time), timeZone);
export const localDate = (time, timeZone) => inZone(time, timeZone).format("YYYY-MM-DD");
export const localMonth = (time, timeZone) => inZone(time, timeZone).format("YYYY-MM");
export const calendarDay = (date) => moment.utc(date, "YYYY-MM-DD");

export const timeZoneNames = () => moment.tz.names();

export function formatMinutes(minutes) {
	if (minutes < 60) return `${minutes} min`;
	return `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, "0")}m`;
}

const TWELVE_HOUR_COUNTRIES = ["US", "CA", "AU", "NZ", "IN", "PH", "PK", "EG", "MX", "CO"];
const hasAmPm = (country) => TWELVE_HOUR_COUNTRIES.includes(country);

/** The time as the clock on the restaurant's wall shows it. */
export const formatClock = (time, { timeZone, country }) =>
	inZone(time, timeZone).format(hasAmPm(country) ? "h:mm A" : "H:mm");

export const formatHour = (hour, { country }) =>
	moment.utc(hour * HOUR).format(hasAmPm(country) ? "ha" : "H:mm");
