import { keepInRoom, wrapAngle } from "../floor/geometry.js";
import { LIMITS } from "../limits.js";
import { findById } from "../lists.js";
import { Refusal } from "../refusal.js";
import { isRunning } from "../shifts.js";
import { requireRow, requireUnusedId, requireWithinLimit } from "../snapshot.js";
import { describeState, isFree, NOBODY_SEATED } from "../tables.js";
import { foldCase } from "../text.js";

/** Why these tables cannot be deleted, or undefined when they can. */
export function reasonToKeep(tables) {
	const inUse = tables.find((table) => !isFree(table));
	return inUse && `${describeState(inUse)}. Only open tables can be deleted.`;
}

function requireUniqueLabels(rooms, untouched, written) {
	const holders = new Map(untouched.map((table) => [foldCase(table.label), table]));
	for (const table of written) {
		const holder = holders.get(foldCase(table.label));
		if (holder) {
			const room = findById(rooms, holder.roomId);
			throw new Refusal(
				"duplicate_label",
				`${holder.label} is already used in ${room.name}.`,
				"label",
			);
		}
		holders.set(foldCase(table.label), table);
	}
}

/** A table that is added with a `shiftId`, as by undoing its deletion, joins that section. */
const sectionsAfter = (shifts, add, remove) =>
	shifts.filter(isRunning).flatMap((shift) => {
		const kept = shift.tableIds.filter((id) => !remove.includes(id));
		const joining = add.filter((table) => table.shiftId === shift.id).map((table) => table.id);
		return kept.length < shift.tableIds.length || joining.length
			? { ...shift, tableIds: [...kept, ...joining] }
			: [];
	});

/** Adds, edits and deletes as one, all or none. It never touches a table's state, party or timer. */
export function arrangeTables({ rooms, tables, shifts }, { add = [], edit = [], remove = [] }) {
	const reason = reasonToKeep(remove.map((id) => requireRow(tables, id, "table")));
	if (reason) throw new Refusal("table_in_use", reason);
	const kept = tables.filter((table) => !remove.includes(table.id));
	requireWithinLimit(kept.length + add.length, LIMITS.tables, "tables");

	const drafts = new Map();
	for (const { shiftId, ...table } of add) {
		requireUnusedId([...tables, ...drafts.values()], table.id);
		drafts.set(table.id, { ...table, ...NOBODY_SEATED, state: "open", stateAt: null });
	}
	for (const edits of edit) {
		const table = drafts.get(edits.id) ?? requireRow(kept, edits.id, "table");
		drafts.set(table.id, { ...table, ...edits });
	}

	const written = [...drafts.values()].map((table) => {
		requireRow(rooms, table.roomId, "room");
		return keepInRoom({ ...table, rotation: wrapAngle(table.rotation) });
	});
	requireUniqueLabels(
		rooms,
		kept.filter((table) => !drafts.has(table.id)),
		written,
	);

	return {
		tables: written,
		deleted: { tables: remove },
		shifts: sectionsAfter(shifts, add, remove),
	};
}

export const addTable = (snapshot, table) => arrangeTables(snapshot, { add: [table] });

export const editTable = (snapshot, { tableId, ...edits }) =>
	arrangeTables(snapshot, { edit: [{ ...edits, id: tableId }] });

export const deleteTable = (snapshot, { tableId }) =>
	arrangeTables(snapshot, { remove: [tableId] });
