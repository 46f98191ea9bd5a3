import { buildReport, datesOfRange } from "@porchlight/domain/stats.js";
import { and, between, desc, eq, getTableColumns, gt, sum } from "drizzle-orm";
import { dailyStats, servers, shifts } from "../database/schema.js";
import { fileChangedParties } from "./filing.js";

const { erased, restaurantId: _restaurantId, ...HOUR_FIGURES } = getTableColumns(dailyStats);

export async function reportOn(services, restaurantId, days) {
	const { db, live, now } = services;
	const { restaurant } = await live.read(restaurantId);
	const dates = datesOfRange(days, now(), restaurant.timeZone);
	const inRange = (table) =>
		and(eq(table.restaurantId, restaurantId), between(table.date, dates[0], dates.at(-1)));

	await fileChangedParties(services, restaurantId);
	const hours = await db.select(HOUR_FIGURES).from(dailyStats).where(inRange(dailyStats));

	const guests = sum(shifts.guestsSeated).mapWith(Number);
	const byServer = await db
		.select({ serverId: servers.id, name: servers.name, colorIndex: servers.colorIndex, guests })
		.from(shifts)
		.innerJoin(
			servers,
			and(eq(servers.restaurantId, shifts.restaurantId), eq(servers.id, shifts.serverId)),
		)
		.where(and(inRange(shifts), gt(shifts.guestsSeated, 0)))
		.groupBy(servers.id, servers.name, servers.colorIndex)
		.orderBy(desc(guests), servers.name);

	return { days, ...buildReport(dates, hours), byServer };
}
