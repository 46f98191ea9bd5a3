import { ACTIONS } from "@porchlight/domain/actions.js";
import { Refusal } from "@porchlight/domain/refusal.js";
import { applyChanges, COLLECTIONS } from "@porchlight/domain/snapshot.js";
import { replaceEqualDeep } from "@tanstack/react-query";

export function applyAction(snapshot, { id, name, args, at, waited }, now) {
	return applyChanges(
		snapshot,
		ACTIONS[name].rule(snapshot, args, { id, at, waited, now, role: snapshot.role }),
	);
}

const isAheadOf = (snapshot, { status, revision = Infinity }) =>
	(status === "queued" || status === "accepted") && revision > snapshot.revision;

/** What the screens show: the server's snapshot, with this device's newer actions applied over it. */
export function project(snapshot, entries, now) {
	let view = snapshot;
	for (const entry of entries) {
		try {
			if (isAheadOf(snapshot, entry)) view = applyAction(view, entry, now);
		} catch (error) {
			// The server will refuse it as well, and that is when the host is told.
			if (!(error instanceof Refusal)) throw error;
		}
	}
	return view;
}

/** Keeps the objects of the last view wherever nothing changed, so that they are not drawn again. */
export function reuseUnchanged(last, view) {
	if (!last) return view;
	const reused = {
		...view,
		restaurant: replaceEqualDeep(last.restaurant, view.restaurant),
		usage: replaceEqualDeep(last.usage, view.usage),
	};
	for (const name of COLLECTIONS) {
		const lastRows = new Map(last[name].map((row) => [row.id, row]));
		const rows = view[name].map((row) => replaceEqualDeep(lastRows.get(row.id), row));
		const isSame =
			rows.length === last[name].length && rows.every((row, index) => row === last[name][index]);
		reused[name] = isSame ? last[name] : rows;
	}
	return reused;
}
