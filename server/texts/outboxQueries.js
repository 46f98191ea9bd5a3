import { and, eq, isNull, lt, sql } from "drizzle-orm";
import { messages, parties } from "../database/schema.js";
import { param, prepared } from "../database/transactions.js";

const { id, restaurantId, partyId, body, template, at, status, claimedAt } = messages;
const isQueued = eq(status, "queued");
const timeParam = (name) => sql.param(param(name), at);

// A retry gives a text a new time, which tells it from the try before.
const isThisTry = and(
	eq(restaurantId, param("restaurantId")),
	eq(id, param("id")),
	eq(at, timeParam("at")),
	isQueued,
);

export const selectUnclaimed = prepared((db) =>
	db
		.select({
			id,
			restaurantId,
			partyId,
			body,
			template,
			at,
			party: { phone: parties.phone, closedAt: parties.closedAt },
		})
		.from(messages)
		.innerJoin(parties, and(eq(parties.restaurantId, restaurantId), eq(parties.id, partyId)))
		.where(
			and(isQueued, isNull(claimedAt), sql`not find_in_set(${partyId}, ${param("busyPartyIds")})`),
		)
		.orderBy(at)
		.limit(param("limit")),
);

export const claim = prepared((db) =>
	db
		.update(messages)
		.set({ claimedAt: param("now") })
		.where(and(isThisTry, isNull(claimedAt))),
);

export const releaseClaim = prepared((db) =>
	db.update(messages).set({ claimedAt: null }).where(isThisTry),
);

export const selectClaimedBefore = prepared((db) =>
	db
		.select({ id, restaurantId, partyId, at })
		.from(messages)
		.where(and(isQueued, lt(claimedAt, timeParam("time")))),
);
