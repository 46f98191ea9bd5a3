import { groupBy } from "@porchlight/domain/lists.js";
import { RETENTION } from "@porchlight/domain/snapshot.js";
import { addSummaries, summariseParties } from "@porchlight/domain/stats.js";
import { DAY, localDate, shiftTime } from "@porchlight/domain/time.js";
import { and, eq, inArray, lte } from "drizzle-orm";
import { dailyStats, parties } from "../database/schema.js";

const NO_PARTIES = summariseParties([]);

/** Sums some hours of a day afresh from their parties, then erases those whose time is up. */
async function fileHours(tx, { restaurantId, date, hours }, now) {
	const ofHours = (table) =>
		and(eq(table.restaurantId, restaurantId), eq(table.date, date), inArray(table.hour, hours));
	const { hour, status, createdAt, seatedAt, closedAt } = parties;
	const rows = await tx
		.select({ hour, status, createdAt, seatedAt, closedAt })
		.from(parties)
		.where(ofHours(parties));
	const stored = await tx.select().from(dailyStats).where(ofHours(dailyStats));
	const eraseUpTo = shiftTime(now, -RETENTION);

	const summed = [...groupBy(rows, (party) => party.hour)].map(([hour, ofHour]) => {
		const erased = stored.find((row) => row.hour === hour)?.erased ?? NO_PARTIES;
		const withErased = (some) => addSummaries([erased, summariseParties(some)]);
		const expired = ofHour.filter((party) => party.closedAt && party.closedAt <= eraseUpTo);
		return { restaurantId, date, hour, ...withErased(ofHour), erased: withErased(expired) };
	});
	for (const row of summed)
		await tx.insert(dailyStats).values(row).onDuplicateKeyUpdate({ set: row });
	await tx.delete(parties).where(and(ofHours(parties), lte(closedAt, eraseUpTo)));
	await tx
		.update(parties)
		.set({ filed: true })
		.where(and(ofHours(parties), eq(parties.filed, false)));
}

async function fileHoursOfParties({ db, live, now }, condition) {
	const due = await db
		.selectDistinct({ restaurantId: parties.restaurantId, date: parties.date, hour: parties.hour })
		.from(parties)
		.where(condition);
	// A day at a time, so that a tablet's write never waits long for the lock.
	for (const rows of groupBy(due, (row) => `${row.restaurantId} ${row.date}`).values()) {
		const day = { ...rows[0], hours: rows.map((row) => row.hour) };
		await live.withLock(day.restaurantId, (tx) => fileHours(tx, day, now()));
	}
}

/** Brings the statistics up to date, for one restaurant or for all. */
export const fileChangedParties = (services, restaurantId) =>
	fileHoursOfParties(
		services,
		and(eq(parties.filed, false), restaurantId && eq(parties.restaurantId, restaurantId)),
	);

export function eraseOldParties(services) {
	const eraseUpTo = shiftTime(services.now(), -RETENTION);
	// The date only narrows the search to an index. No time zone is a whole day ahead of UTC.
	const latestDate = localDate(shiftTime(eraseUpTo, DAY), "UTC");
	return fileHoursOfParties(
		services,
		and(lte(parties.date, latestDate), lte(parties.closedAt, eraseUpTo)),
	);
}
