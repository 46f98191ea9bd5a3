import { and, desc, eq, lte } from "drizzle-orm";
import { actions } from "../database/schema.js";
import { param, prepared, preparedInsert } from "../database/transactions.js";

const ofRestaurant = eq(actions.restaurantId, param("restaurantId"));

export const selectReceipt = prepared((db) =>
	db
		.select({ revision: actions.revision, at: actions.at, notice: actions.notice })
		.from(actions)
		.where(and(ofRestaurant, eq(actions.id, param("actionId")))),
);

export const recordAction = preparedInsert(actions);

/** Tells a device whose reply was lost that a snapshot already holds its action. */
export const selectLastAction = prepared((db) =>
	db
		.select({ id: actions.id })
		.from(actions)
		.where(
			and(
				ofRestaurant,
				eq(actions.deviceId, param("deviceId")),
				lte(actions.revision, param("revision")),
			),
		)
		.orderBy(desc(actions.revision))
		.limit(1),
);
