import { findById } from "@porchlight/domain/lists.js";
import {
	applyChanges,
	doneListStart,
	emptyCollections,
	recentShiftsStart,
} from "@porchlight/domain/snapshot.js";
import { localMonth } from "@porchlight/domain/time.js";
import { and, eq, getTableColumns, gte, inArray, isNull, max, or, sum } from "drizzle-orm";
import {
	devices,
	messages,
	monthlyUsage,
	parties,
	restaurants,
	rooms,
	servers,
	shifts,
	tables,
} from "../database/schema.js";

const SERVER_ONLY_COLUMNS = new Map([
	[tables, ["restaurantId", "labelKey"]],
	[shifts, ["restaurantId"]],
	[parties, ["date", "hour", "filed"]],
	[messages, ["restaurantId", "claimedAt"]],
]);

function selectRows(tx, restaurantId, table, condition) {
	const hidden = SERVER_ONLY_COLUMNS.get(table) ?? [];
	const shown = Object.entries(getTableColumns(table)).filter(([name]) => !hidden.includes(name));
	return tx
		.select(Object.fromEntries(shown))
		.from(table)
		.where(and(eq(table.restaurantId, restaurantId), condition));
}

async function selectPartiesWithMessages(tx, restaurantId, condition) {
	const found = await selectRows(tx, restaurantId, parties, condition);
	const ofFound = inArray(
		messages.partyId,
		found.map((party) => party.id),
	);
	return { parties: found, messages: await selectRows(tx, restaurantId, messages, ofFound) };
}

export const isRecentParty = (now) =>
	or(isNull(parties.closedAt), gte(parties.closedAt, doneListStart(now)));

async function loadUsage(tx, restaurant, now) {
	const month = localMonth(now, restaurant.timeZone);
	const [{ added }] = await tx
		.select({ added: sum(monthlyUsage.partiesAdded) })
		.from(monthlyUsage)
		.where(and(eq(monthlyUsage.restaurantId, restaurant.id), eq(monthlyUsage.month, month)));
	const [{ unlimitedUntil }] = await tx
		.select({ unlimitedUntil: max(devices.subscriptionExpiresAt) })
		.from(devices)
		.where(eq(devices.restaurantId, restaurant.id));
	return { month, partiesAdded: Number(added), unlimitedUntil };
}

export async function loadSnapshot(tx, restaurantId, now) {
	const [{ revision, ...restaurant }] = await tx
		.select()
		.from(restaurants)
		.where(eq(restaurants.id, restaurantId));
	const isRecentShift = or(isNull(shifts.endAt), gte(shifts.endAt, recentShiftsStart(now)));
	return applyChanges(
		{ revision, ...emptyCollections() },
		{
			restaurant,
			usage: await loadUsage(tx, restaurant, now),
			rooms: await selectRows(tx, restaurantId, rooms),
			tables: await selectRows(tx, restaurantId, tables),
			servers: await selectRows(tx, restaurantId, servers),
			shifts: await selectRows(tx, restaurantId, shifts, isRecentShift),
			...(await selectPartiesWithMessages(tx, restaurantId, isRecentParty(now))),
		},
	);
}

const missingFrom = (rows, ids) => ids.filter((id) => id && !findById(rows, id));

/** An action that waited for days can name a party or a shift that has left the snapshot since. */
export async function withAgedOutRows(tx, snapshot, args) {
	const restaurantId = snapshot.restaurant.id;
	let widened = snapshot;
	const partyIds = missingFrom(snapshot.parties, [args.partyId, args.currentPartyId]);
	if (partyIds.length) {
		widened = applyChanges(
			widened,
			await selectPartiesWithMessages(tx, restaurantId, inArray(parties.id, partyIds)),
		);
	}
	const shiftIds = missingFrom(snapshot.shifts, [
		args.shiftId,
		findById(widened.parties, args.partyId)?.shiftId,
	]);
	if (shiftIds.length) {
		widened = applyChanges(widened, {
			shifts: await selectRows(tx, restaurantId, shifts, inArray(shifts.id, shiftIds)),
		});
	}
	return widened;
}
