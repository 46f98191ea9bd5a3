import { ascending, findById } from "@porchlight/domain/lists.js";
import { dependentsOf } from "@porchlight/domain/queuedActions.js";
import { isExpired } from "./deviceStorage.js";

// An entry is an action, `{ id, name, args, at, waited, summary }`, with a `status`:
//   queued    still to be sent, or answered
//   accepted  applied by the server at `revision`, with a `notice` if the host should be told
//   refused   set aside with its `refusal`
//   held      set aside because it depends on the refused entry `heldBy`

export const isQueued = (entry) => entry.status === "queued";
export const needsAttention = (entry) => entry.status === "refused" || Boolean(entry.notice);

/** The actions that this device has made and not yet seen the end of, in order, kept in storage. */
export function createWriteQueue(disk, onChange) {
	let entries = [];

	function commit(next) {
		entries = next;
		onChange(entries);
	}

	function update(fieldsFor) {
		const next = entries.map((entry) => {
			const fields = fieldsFor(entry);
			if (!fields) return entry;
			const updated = { ...entry, ...fields };
			disk.saveEntry(updated);
			return updated;
		});
		if (next.some((entry, index) => entry !== entries[index])) commit(next);
	}

	function remove(isGone) {
		const gone = entries.filter(isGone);
		for (const entry of gone) disk.removeEntry(entry);
		if (gone.length) commit(entries.filter((entry) => !isGone(entry)));
	}

	const queued = () => entries.filter(isQueued);
	const isOrIsHeldBy = (id) => (entry) => entry.id === id || entry.heldBy === id;

	return {
		all: () => entries,
		queued,
		withHeld: (id) => entries.filter(isOrIsHeldBy(id)),
		dismiss: (id) => remove(isOrIsHeldBy(id)),

		restore: (stored) => commit([...stored].sort(ascending((entry) => entry.at))),

		add(entry) {
			disk.saveEntry(entry);
			commit([...entries, entry]);
		},

		markWaited: () => update((entry) => isQueued(entry) && !entry.waited && { waited: true }),

		/** The server has applied this action, though its answer may not have come. */
		markApplied: (id, revision) =>
			update((entry) => entry.id === id && !entry.revision && { revision }),

		accept: (id, { revision, notice }) =>
			update((entry) => entry.id === id && { status: "accepted", revision, notice }),

		refuse(id, { code, message }) {
			const held = dependentsOf(
				findById(entries, id),
				queued().filter((entry) => entry.id !== id),
			);
			update((entry) => {
				if (entry.id === id) return { status: "refused", refusal: { code, message } };
				return held.includes(entry) && { status: "held", heldBy: id };
			});
		},

		/** Lets go of what the stored snapshot now holds, and of what has been kept for too long. */
		prune: (storedRevision, now) =>
			remove(
				({ status, revision, notice, at }) =>
					(status === "accepted" && revision <= storedRevision && !notice) || isExpired(at, now),
			),
	};
}
