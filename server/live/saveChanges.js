import { changedFields, findById } from "@porchlight/domain/lists.js";
import { COLLECTIONS } from "@porchlight/domain/snapshot.js";
import { hourOfParty } from "@porchlight/domain/stats.js";
import { foldCase } from "@porchlight/domain/text.js";
import { and, eq, inArray, sql } from "drizzle-orm";
import {
	messages,
	monthlyUsage,
	parties,
	restaurants,
	rooms,
	servers,
	shifts,
	tables,
} from "../database/schema.js";

const STORED_IN = { rooms, tables, servers, shifts, parties, messages };

// The columns that only the server needs, for a row that was `old` before, or is new.
const BOOKKEEPING = {
	tables: (table) => ({ labelKey: foldCase(table.label) }),
	parties: (party, old, { timeZone }) => ({
		filed: false,
		...(!old && hourOfParty(party, timeZone)),
	}),
	messages: (message) => message.status === "queued" && { claimedAt: null },
};

const rowsOf = (table, { id }, ids) => and(eq(table.restaurantId, id), inArray(table.id, ids));

/** Tables may swap labels in one action, which the unique index would refuse halfway through. */
async function releaseOldLabels(tx, before, written = []) {
	const relabelled = written.filter(
		({ id, label }) => (findById(before.tables, id)?.label ?? label) !== label,
	);
	if (relabelled.length < 2) return;
	const ids = relabelled.map((table) => table.id);
	await tx
		.update(tables)
		.set({ labelKey: null })
		.where(rowsOf(tables, before.restaurant, ids));
}

async function saveRows(tx, before, name, rows) {
	const { restaurant } = before;
	const table = STORED_IN[name];
	const added = [];
	for (const row of rows) {
		const old = findById(before[name], row.id);
		const changed = changedFields(old ?? {}, row);
		const values = { ...changed, ...BOOKKEEPING[name]?.(row, old, restaurant) };
		if (!old) added.push({ ...values, restaurantId: restaurant.id });
		else if (Object.keys(changed).length)
			await tx
				.update(table)
				.set(values)
				.where(rowsOf(table, restaurant, [row.id]));
	}
	if (added.length) await tx.insert(table).values(added);
}

async function countParties(tx, before, { month, partiesAdded }, deviceId) {
	const added = partiesAdded - before.usage.partiesAdded;
	if (added === 0) return;
	await tx
		.insert(monthlyUsage)
		.values({ restaurantId: before.restaurant.id, month, deviceId, partiesAdded: added })
		.onDuplicateKeyUpdate({ set: { partiesAdded: sql`${monthlyUsage.partiesAdded} + ${added}` } });
}

/** Writes what a rule changed in `before`, as the restaurant's next revision. */
export async function saveChanges(tx, before, changes, { revision, deviceId }) {
	for (const name of COLLECTIONS.toReversed()) {
		const ids = changes.deleted?.[name] ?? [];
		if (ids.length)
			await tx.delete(STORED_IN[name]).where(rowsOf(STORED_IN[name], before.restaurant, ids));
	}
	await releaseOldLabels(tx, before, changes.tables);
	for (const name of COLLECTIONS) {
		if (changes[name]) await saveRows(tx, before, name, changes[name]);
	}
	if (changes.usage) await countParties(tx, before, changes.usage, deviceId);
	await tx
		.update(restaurants)
		.set({ ...changes.restaurant, revision })
		.where(eq(restaurants.id, before.restaurant.id));
}
