import { and, desc, eq, lte } from "drizzle-orm";
import { actions } from "../database/schema.js";

export async function findReceipt(tx, restaurantId, actionId) {
	const [receipt] = await tx
		.select({ revision: actions.revision, at: actions.at, notice: actions.notice })
		.from(actions)
		.where(and(eq(actions.restaurantId, restaurantId), eq(actions.id, actionId)));
	return receipt;
}

export const recordAction = (tx, action) => tx.insert(actions).values(action);

/** Tells a device whose reply was lost that a snapshot already holds its action. */
export async function lastActionId(db, { restaurantId, deviceId }, revision) {
	const [last] = await db
		.select({ id: actions.id })
		.from(actions)
		.where(
			and(
				eq(actions.restaurantId, restaurantId),
				eq(actions.deviceId, deviceId),
				lte(actions.revision, revision),
			),
		)
		.orderBy(desc(actions.revision))
		.limit(1);
	return last?.id ?? null;
}
