import { customType, primaryKey, varchar } from "drizzle-orm/mysql-core";

export const identifier = () => varchar({ length: 36 });
export const hash = () => varchar({ length: 64 });

/** A DATETIME in UTC that reads and writes the ISO strings which the rules use. */
export const instant = customType({
	dataType: () => "datetime(3)",
	toDriver: (iso) => iso?.replace("T", " ").replace("Z", "") ?? null,
	fromDriver: (stored) => new Date(`${stored.replace(" ", "T")}Z`).toISOString(),
});

/** Devices choose ids, so an id only has to be unique within its restaurant. */
export const keyWithinRestaurant = (row) => primaryKey({ columns: [row.restaurantId, row.id] });
