import { groupBy, sumOf } from "./lists.js";
import { isSeated, waitMinutes } from "./parties.js";
import { addTallies, medianOf, tallyOf } from "./tally.js";
import { calendarDay, inZone, localDate } from "./time.js";

export const REPORT_RANGES = [7, 30, 90];

// Waits are tallied, and reported, in tenths of a minute.
const TENTHS = 10;

/** A party is filed under the local date and hour at which it was added. */
export const hourOfParty = ({ createdAt }, timeZone) => ({
	date: localDate(createdAt, timeZone),
	hour: inZone(createdAt, timeZone).hour(),
});

/** The dates of a range that ends today, oldest first. */
export function datesOfRange(days, now, timeZone) {
	const today = calendarDay(localDate(now, timeZone));
	return Array.from({ length: days }, (_, index) =>
		today
			.clone()
			.subtract(days - 1 - index, "days")
			.format("YYYY-MM-DD"),
	);
}

const withWaits = (counts, totalWaitMin, waitTally) => ({
	...counts,
	avgWaitMin: counts.seated ? totalWaitMin / counts.seated : null,
	medianWaitMin: counts.seated ? medianOf(waitTally) / TENTHS : null,
	waitTally,
});

export function summariseParties(parties) {
	const waits = parties.filter(isSeated).map(waitMinutes);
	const noShows = parties.filter((party) => party.status === "noshow").length;
	return withWaits(
		{ parties: parties.length, seated: waits.length, noShows },
		sumOf(waits, (wait) => wait),
		tallyOf(waits.map((wait) => Math.round(wait * TENTHS))),
	);
}

export function addSummaries(summaries) {
	const total = (field) => sumOf(summaries, (summary) => summary[field]);
	return withWaits(
		{ parties: total("parties"), seated: total("seated"), noShows: total("noShows") },
		sumOf(summaries, ({ avgWaitMin, seated }) => (avgWaitMin ?? 0) * seated),
		addTallies(summaries.map((summary) => summary.waitTally)),
	);
}

const toTenths = (minutes) => (minutes === null ? null : Math.round(minutes * TENTHS) / TENTHS);

function figuresOf(hours = []) {
	const { waitTally, avgWaitMin, ...figures } = addSummaries(hours);
	const noShowRate = figures.parties ? figures.noShows / figures.parties : null;
	return { ...figures, avgWaitMin: toTenths(avgWaitMin), noShowRate };
}

const upTo = (length) => Array.from({ length }, (_, index) => index);

/** `hours` are summaries with their `date` and `hour`. Weekday 0 is Sunday. */
export function buildReport(dates, hours) {
	const weekdayOf = new Map(dates.map((date) => [date, calendarDay(date).day()]));
	const ofDate = groupBy(hours, (row) => row.date);
	const ofHour = groupBy(hours, (row) => row.hour);
	const ofWeekday = groupBy(hours, (row) => weekdayOf.get(row.date));
	const heatmap = upTo(7).map(() => upTo(24).fill(0));
	for (const row of hours) heatmap[weekdayOf.get(row.date)][row.hour] += row.parties;
	return {
		totals: figuresOf(hours),
		byDay: dates.map((date) => ({ date, ...figuresOf(ofDate.get(date)) })),
		byHour: upTo(24).map((hour) => ({ hour, ...figuresOf(ofHour.get(hour)) })),
		byWeekday: upTo(7).map((weekday) => ({ weekday, ...figuresOf(ofWeekday.get(weekday)) })),
		heatmap,
	};
}
