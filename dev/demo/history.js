import { randomUUID } from "node:crypto";
import { doneListStart } from "@porchlight/domain/snapshot.js";
import { datesOfRange } from "@porchlight/domain/stats.js";
import { calendarDay, HOUR, MINUTE, shiftTime } from "@porchlight/domain/time.js";
import { eq } from "drizzle-orm";
import moment from "moment-timezone";
import { dailyStats, parties, shifts } from "../../server/database/schema.js";
import { fileChangedParties } from "../../server/history/filing.js";

const PARTIES_BY_HOUR = { 11: 1, 12: 4, 13: 3, 14: 0.6, 17: 3, 18: 7, 19: 9, 20: 6, 21: 2 };
const BUSYNESS_FROM_SUNDAY = [1.1, 0.55, 0.6, 0.75, 0.95, 1.6, 1.75];

const around = (value) => value * (0.65 + Math.random() * 0.7);

function partiesOn(date, { id: restaurantId, timeZone }, scale) {
	const busyness = BUSYNESS_FROM_SUNDAY[calendarDay(date).day()];
	return Object.entries(PARTIES_BY_HOUR).flatMap(([hour, usual]) => {
		const start = moment.tz(date, timeZone).hour(hour).toISOString();
		return Array.from({ length: Math.round(around(usual * busyness * scale)) }, () => {
			const createdAt = shiftTime(start, Math.random() * HOUR);
			const wait = around(5 + usual * busyness * 2) * (Math.random() < 0.12 ? 1.8 : 1);
			const closedAt = shiftTime(createdAt, wait * MINUTE);
			const gaveUp = Math.random() < wait / 220;
			const status = gaveUp ? ["noshow", "cancelled"][Math.round(Math.random())] : "seated";
			const guest = {
				name: "Guest",
				size: 2 + Math.floor(Math.random() ** 2 * 5),
				notes: "",
				source: "walkin",
				optedOut: false,
			};
			const times = { createdAt, closedAt, seatedAt: gaveUp ? null : closedAt, date, hour };
			return {
				id: randomUUID(),
				restaurantId,
				status,
				quotedMin: 20,
				filed: false,
				...guest,
				...times,
			};
		});
	});
}

const shiftsFor = (served, serverIds) =>
	serverIds.map((serverId, rotationOrder) => ({
		id: randomUUID(),
		restaurantId: served[0].restaurantId,
		serverId,
		date: served[0].date,
		startAt: served[0].createdAt,
		endAt: served.at(-1).createdAt,
		tableIds: [],
		seatings: [],
		rotationOrder,
		guestsSeated: Math.round(around(served.length * (0.8 - rotationOrder * 0.07))),
	}));

/** Makes up each of the last 90 days that has no history yet. A `scale` of 1 is about 37 parties a day. */
export async function inventHistory(services, restaurant, { serverIds = [], scale = 1 }) {
	const { db, now } = services;
	await fileChangedParties(services, restaurant.id);
	const known = await db
		.selectDistinct({ date: dailyStats.date })
		.from(dailyStats)
		.where(eq(dailyStats.restaurantId, restaurant.id));
	for (const date of datesOfRange(90, now(), restaurant.timeZone).slice(0, -1)) {
		if (known.some((row) => row.date === date)) continue;
		// Last night's would otherwise show in this morning's Done list.
		const served = partiesOn(date, restaurant, scale).filter(
			({ closedAt }) => closedAt < doneListStart(now()),
		);
		if (served.length === 0) continue;
		await db.insert(parties).values(served);
		if (serverIds.length) await db.insert(shifts).values(shiftsFor(served, serverIds));
	}
	await fileChangedParties(services, restaurant.id);
}
