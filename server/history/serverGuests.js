import { ascending, groupBy, pick, sumOf } from "@porchlight/domain/lists.js";
import { DAY, localDate, shiftTime } from "@porchlight/domain/time.js";
import { and, between, eq, gte, lt, sum } from "drizzle-orm";
import { shifts } from "../database/schema.js";

/** The guests that each server was given on these dates, most first. */
export async function guestsByServer(db, { restaurant, servers }, dates) {
	const [first, last] = [dates[0], dates.at(-1)];
	const ofShifts = (columns, ...conditions) =>
		db
			.select({ serverId: shifts.serverId, ...columns })
			.from(shifts)
			.where(and(eq(shifts.restaurantId, restaurant.id), ...conditions));

	const within = await ofShifts(
		{ guests: sum(shifts.guestsSeated).mapWith(Number) },
		between(shifts.date, first, last),
	).groupBy(shifts.serverId);

	// A shift that began earlier counts for what it seated from the first date on.
	const earlier = await ofShifts(
		{ seatings: shifts.seatings },
		lt(shifts.date, first),
		gte(shifts.lastSeatedAt, shiftTime(first, -DAY)),
	);
	const carriedOver = earlier.flatMap(({ serverId, seatings }) =>
		seatings
			.filter(({ at }) => localDate(at, restaurant.timeZone) >= first)
			.map(({ guests }) => ({ serverId, guests })),
	);

	const counts = groupBy([...within, ...carriedOver], ({ serverId }) => serverId);
	return servers
		.map((server) => ({
			serverId: server.id,
			...pick(server, ["name", "colorIndex"]),
			guests: sumOf(counts.get(server.id) ?? [], ({ guests }) => guests),
		}))
		.filter(({ guests }) => guests > 0)
		.sort(
			ascending(
				({ guests }) => -guests,
				({ name }) => name,
			),
		);
}
