import { tableLayout } from "../inputs.js";
import { findById, pick } from "../lists.js";
import { shiftOwning } from "../shifts.js";

// A step is one undoable edit: a list of `{ id, before, after }`, each holding only the fields
// that changed. `before` is null for a table that was added, and `after` for one that was deleted.

const LAYOUT_FIELDS = Object.keys(tableLayout.shape);

/** The step that saves `written` and deletes `removed`. */
export function stepFor(snapshot, written, removed = []) {
	const saves = written.flatMap((table) => {
		const old = findById(snapshot.tables, table.id);
		if (!old) return { id: table.id, before: null, after: pick(table, LAYOUT_FIELDS) };
		const changed = LAYOUT_FIELDS.filter((field) => old[field] !== table[field]);
		return changed.length
			? { id: table.id, before: pick(old, changed), after: pick(table, changed) }
			: [];
	});
	const deletes = removed.map((table) => ({
		id: table.id,
		before: pick(table, LAYOUT_FIELDS),
		after: null,
		shiftId: shiftOwning(snapshot, table.id)?.id,
	}));
	return [...saves, ...deletes];
}

export const reversed = (step) =>
	step.map((change) => ({ ...change, before: change.after, after: change.before }));

/** False once another device has changed what the step would overwrite. */
export const stillApplies = (step, tables) =>
	step.every(({ id, before }) => {
		const table = findById(tables, id);
		if (!before || !table) return !before && !table;
		return Object.keys(before).every((field) => table[field] === before[field]);
	});

export const toBatch = (step) => ({
	add: step
		.filter(({ before }) => !before)
		.map(({ id, shiftId, after }) => ({ id, shiftId, ...after })),
	edit: step
		.filter(({ before, after }) => before && after)
		.map(({ id, after }) => ({ id, ...after })),
	remove: step.filter(({ after }) => !after).map(({ id }) => id),
});
