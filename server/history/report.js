import { buildReport, datesOfRange } from "@porchlight/domain/stats.js";
import { and, between, eq, getTableColumns } from "drizzle-orm";
import { dailyStats } from "../database/schema.js";
import { fileChangedParties } from "./filing.js";
import { guestsByServer } from "./serverGuests.js";

const { erased, restaurantId: _restaurantId, ...HOUR_FIGURES } = getTableColumns(dailyStats);

export async function reportOn(services, restaurantId, days) {
	const { db, live, now } = services;
	const snapshot = await live.read(restaurantId);
	const dates = datesOfRange(days, now(), snapshot.restaurant.timeZone);

	await fileChangedParties(services, restaurantId);
	const hours = await db
		.select(HOUR_FIGURES)
		.from(dailyStats)
		.where(
			and(
				eq(dailyStats.restaurantId, restaurantId),
				between(dailyStats.date, dates[0], dates.at(-1)),
			),
		);

	return {
		days,
		...buildReport(dates, hours),
		byServer: await guestsByServer(db, snapshot, dates),
	};
}
