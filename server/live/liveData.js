import { randomUUID } from "node:crypto";
import { sumOf } from "@porchlight/domain/lists.js";
import { applyChanges, asOf, COLLECTIONS } from "@porchlight/domain/snapshot.js";
import { HOUR } from "@porchlight/domain/time.js";
import { eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { restaurants } from "../database/schema.js";
import { inTransaction, param, prepared } from "../database/transactions.js";
import { randomToken } from "../secrets.js";
import { recordAction, selectReceipt } from "./actionLog.js";
import { loadSnapshot, withAgedOutRows } from "./loadSnapshot.js";
import { saveChanges } from "./saveChanges.js";
import { createTurns } from "./turns.js";

const CACHED_ROWS = 100_000;
const NO_DEVICE = "";

const newLinkToken = () => randomToken(12).replace(/[-_]/g, "x");

const revisionQuery = (db) =>
	db
		.select({ revision: restaurants.revision })
		.from(restaurants)
		.where(eq(restaurants.id, param("restaurantId")));
const selectRevision = prepared(revisionQuery);
const lockRevision = prepared((tx) => revisionQuery(tx).for("update"));

/** The one way to read and to change a restaurant's live data. `announce` hears of each commit. */
export function createLiveData({ db, settings, now }, announce) {
	// Waiting here, and not on the row's lock, keeps a busy restaurant from holding every connection.
	const inTurn = createTurns();
	// An entry is used only while MySQL has the same revision, so it can be absent but never wrong.
	const cache = new LRUCache({
		maxSize: CACHED_ROWS,
		sizeCalculation: (snapshot) => 1 + sumOf(COLLECTIONS, (name) => snapshot[name].length),
		ttl: HOUR,
		ttlAutopurge: true,
	});

	function cached(restaurantId, revision, time) {
		const entry = cache.get(restaurantId);
		if (entry?.revision !== revision) return undefined;
		const snapshot = asOf(entry, time);
		return snapshot.usage.month === entry.usage.month ? snapshot : undefined;
	}

	async function load(tx, restaurantId, time) {
		const snapshot = asOf(
			{ ...(await loadSnapshot(tx, restaurantId, time)), publicUrl: settings.PUBLIC_URL },
			time,
		);
		cache.set(restaurantId, snapshot);
		return snapshot;
	}

	async function read(restaurantId) {
		const [{ revision }] = await selectRevision(db, { restaurantId });
		return (
			cached(restaurantId, revision, now()) ??
			db.transaction((tx) => load(tx, restaurantId, now()), { isolationLevel: "repeatable read" })
		);
	}

	const lockedTransaction = (restaurantId, work) =>
		inTransaction(db, async (tx) => {
			const [{ revision }] = await lockRevision(tx, { restaurantId });
			return work(tx, revision);
		});

	async function apply(tx, snapshot, rule, args, context) {
		// A live tap can mean only what is on the screen. The server itself, with no role, may mean more.
		const before =
			context.waited || !context.role ? await withAgedOutRows(tx, snapshot, args) : snapshot;
		const { notice = null, ...changes } = await rule(before, args, context, tx);
		if (Object.keys(changes).length === 0)
			return { receipt: { revision: before.revision, at: context.at, notice } };

		const receipt = { revision: before.revision + 1, at: context.at, notice };
		await saveChanges(tx, before, changes, { ...receipt, deviceId: context.deviceId });
		return {
			receipt,
			changes,
			after: { ...applyChanges(before, changes), revision: receipt.revision },
		};
	}

	/** Runs a rule and saves its changes. A second write with the same `actionId` does nothing. */
	function write(
		restaurantId,
		rule,
		args = {},
		{ actionId, occurredAt, role, deviceId = NO_DEVICE } = {},
	) {
		const id = actionId ?? randomUUID();
		return inTurn(restaurantId, async () => {
			const { receipt, changes, after } = await lockedTransaction(
				restaurantId,
				async (tx, revision) => {
					const [earlier] = actionId ? await selectReceipt(tx, { restaurantId, actionId }) : [];
					if (earlier) return { receipt: earlier };

					const time = now();
					const at = occurredAt && occurredAt < time ? occurredAt : time;
					const context = {
						id,
						at,
						now: time,
						waited: Boolean(occurredAt),
						role,
						deviceId,
						newLinkToken,
					};
					const snapshot =
						cached(restaurantId, revision, time) ?? (await load(tx, restaurantId, time));
					const outcome = await apply(tx, snapshot, rule, args, context);
					if (actionId)
						await recordAction(tx, {
							...outcome.receipt,
							id,
							restaurantId,
							deviceId,
							receivedAt: time,
						});
					return outcome;
				},
			);
			if (changes) {
				cache.set(restaurantId, after);
				announce(restaurantId, { revision: receipt.revision, actionId: id, changes });
			}
			return { ...receipt, actionId: id, changes };
		});
	}

	/** For work on a restaurant's other rows that must not run beside its writes. */
	const withLock = (restaurantId, work) =>
		inTurn(restaurantId, () => lockedTransaction(restaurantId, work));

	return { read, write, withLock };
}
