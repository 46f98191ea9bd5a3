import {
	closeForgotten,
	forgottenPartiesBefore,
	idleShiftsBefore,
} from "@porchlight/domain/rules/housekeeping.js";
import { RETENTION } from "@porchlight/domain/snapshot.js";
import { DAY, MINUTE, shiftTime } from "@porchlight/domain/time.js";
import { and, eq, exists, isNull, lte, or } from "drizzle-orm";
import { SESSION_IDLE_LIMIT } from "../accounts/sessions.js";
import {
	actions,
	codes,
	devices,
	gatewayReceipts,
	parties,
	rateLimits,
	restaurants,
	sessions,
	shifts,
} from "../database/schema.js";
import { startJob } from "../job.js";
import { eraseOldParties, fileChangedParties } from "./filing.js";

// Gateways give up repeating a call well within this.
const RECEIPT_LIFETIME = 3 * DAY;

async function closeWhatWasForgotten({ db, live, now }) {
	const has = (table, ...conditions) =>
		exists(
			db
				.select({ id: table.id })
				.from(table)
				.where(and(eq(table.restaurantId, restaurants.id), ...conditions)),
		);
	const untidy = await db
		.select({ id: restaurants.id })
		.from(restaurants)
		.where(
			or(
				has(
					parties,
					isNull(parties.closedAt),
					lte(parties.createdAt, forgottenPartiesBefore(now())),
				),
				has(shifts, isNull(shifts.endAt), lte(shifts.startAt, idleShiftsBefore(now()))),
			),
		);
	for (const { id } of untidy) await live.write(id, closeForgotten);
}

async function expireRecords({ db, now }) {
	const ago = (ms) => shiftTime(now(), -ms);
	await db.delete(codes).where(lte(codes.expiresAt, now()));
	await db.delete(rateLimits).where(lte(rateLimits.expire, Date.parse(now())));
	await db.delete(sessions).where(lte(sessions.lastUsedAt, ago(SESSION_IDLE_LIMIT)));
	await db.delete(actions).where(lte(actions.receivedAt, ago(RETENTION)));
	await db.delete(gatewayReceipts).where(lte(gatewayReceipts.at, ago(RECEIPT_LIFETIME)));
	await db
		.update(devices)
		.set({ tier: "starter" })
		.where(lte(devices.subscriptionExpiresAt, now()));
}

export const startHousekeeping = (services) =>
	startJob({ name: "Housekeeping", everyMs: 5 * MINUTE, logger: services.logger }, async () => {
		await closeWhatWasForgotten(services);
		await fileChangedParties(services);
		await eraseOldParties(services);
		await expireRecords(services);
	});
