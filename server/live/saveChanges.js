import { changedFields, findById, mapValues } from "@porchlight/domain/lists.js";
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
import { param, prepared, preparedInsert } from "../database/transactions.js";

const STORED_IN = { rooms, tables, servers, shifts, parties, messages };
const INSERTS = mapValues(STORED_IN, preparedInsert);

// The columns that only the server needs, for a row that was `old` before, or is new.
const BOOKKEEPING = {
	tables: (table) => ({ labelKey: foldCase(table.label) }),
	parties: (party, old, { timeZone }) => ({
		filed: false,
		...(!old && hourOfParty(party, timeZone)),
	}),
	messages: (message, old) => (!old || message.status === "queued") && { claimedAt: null },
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
	for (const row of rows) {
		const old = findById(before[name], row.id);
		const changed = changedFields(old ?? {}, row);
		const values = { ...changed, ...BOOKKEEPING[name]?.(row, old, restaurant) };
		if (!old) await INSERTS[name](tx, { ...values, restaurantId: restaurant.id });
		else if (Object.keys(changed).length)
			await tx
				.update(table)
				.set(values)
				.where(rowsOf(table, restaurant, [row.id]));
	}
}

const countParties = prepared((tx) =>
	tx
		.insert(monthlyUsage)
		.values({
			restaurantId: param("restaurantId"),
			month: param("month"),
			deviceId: param("deviceId"),
			partiesAdded: param("added"),
		})
		.onDuplicateKeyUpdate({
			set: { partiesAdded: sql`${monthlyUsage.partiesAdded} + ${param("added")}` },
		}),
);

const setRevision = prepared((tx) =>
	tx
		.update(restaurants)
		.set({ revision: param("revision") })
		.where(eq(restaurants.id, param("restaurantId"))),
);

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
	const restaurantId = before.restaurant.id;
	const { restaurant, usage = before.usage } = changes;
	const added = usage.partiesAdded - before.usage.partiesAdded;
	if (added) await countParties(tx, { restaurantId, month: usage.month, deviceId, added });
	if (restaurant)
		await tx.update(restaurants).set(restaurant).where(eq(restaurants.id, restaurantId));
	await setRevision(tx, { restaurantId, revision });
}
