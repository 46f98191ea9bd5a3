import { nudge } from "@porchlight/domain/floor/arrange.js";
import { boxAround, boxHolds, grown, vectorBetween } from "@porchlight/domain/floor/geometry.js";
import { labelDispenser, nextLabel } from "@porchlight/domain/floor/labels.js";
import { AISLE } from "@porchlight/domain/floor/measures.js";
import { layOutRow, placeCopies, placeInFreeSpot } from "@porchlight/domain/floor/placement.js";
import { findById } from "@porchlight/domain/lists.js";
import { tablesInRoom } from "@porchlight/domain/tables.js";
import { useMemo } from "react";
import { newId } from "../services/ids.js";
import { useEditorStore } from "../stores/useEditorStore.js";
import { unlessRefused } from "./useAct.js";
import { useEditorHistory } from "./useEditorHistory.js";
import { useSync } from "./useRestaurant.js";

// Each action reads the latest state, so that fast taps build on each other.
function tableActions(sync, history, roomId, view) {
	const editor = useEditorStore.getState;
	const roomTables = () => tablesInRoom(sync.view(), roomId);
	const selection = (ids = editor().selectedIds) =>
		roomTables().filter((table) => ids.includes(table.id));
	const save = (written, removed) => unlessRefused(() => history.save(written, removed));
	const rearrange = (change) => selection().length > 0 && save(change(selection()));
	const suggestLabel = () => nextLabel(sync.view(), roomId, selection().at(-1));

	/** Adds tables under the first free labels from theirs on, selected and in view. */
	function addTables(drafts) {
		const freeLabel = labelDispenser(sync.view().tables);
		const tables = drafts.map((draft) => ({
			...draft,
			id: newId(),
			roomId,
			label: freeLabel(draft.label),
		}));
		if (!save(tables)) return undefined;
		editor().select(tables.map(({ id }) => id));
		if (!boxHolds(view.boxInView(), grown(boxAround(tables), AISLE - 1))) view.fit(roomTables());
		return tables;
	}

	function add(preset, { count = 1, direction, label = suggestLabel() } = {}) {
		const row = layOutRow(preset, count, direction).map((table) => ({ ...table, label }));
		return addTables(placeInFreeSpot(row, roomTables(), view.boxInView()));
	}

	function duplicate() {
		const originals = selection();
		if (originals.length === 0) return;
		const { originalId, copyId } = editor().lastDuplicate ?? {};
		const [original, copy] = [findById(roomTables(), originalId), findById(originals, copyId)];
		const lastOffset = original && copy && vectorBetween(original, copy);
		const copies = addTables(placeCopies(originals, roomTables(), view.boxInView(), lastOffset));
		if (copies)
			useEditorStore.setState({
				lastDuplicate: { originalId: originals[0].id, copyId: copies[0].id },
			});
	}

	function moveToRoom(otherId) {
		const placed = placeInFreeSpot(selection(), tablesInRoom(sync.view(), otherId), {
			...view.boxInView(),
			x: 0,
			y: 0,
		});
		if (otherId !== roomId && save(placed.map((table) => ({ ...table, roomId: otherId })))) {
			useEditorStore.setState({ roomId: otherId });
		}
	}

	return {
		add,
		duplicate,
		moveToRoom,
		suggestLabel,
		rearrange,
		step: ({ x, y }, distance) =>
			rearrange((tables) => nudge(tables, { x: x * distance, y: y * distance })),
		changeEach: (change, ids) =>
			save(selection(ids).map((table) => ({ ...table, ...change(table) }))),
		remove: () => save([], selection()) && editor().select([]),
		selectAll: () => editor().select(roomTables().map(({ id }) => id)),
	};
}

/** What the editor does to a room's tables. */
export function useTableActions(roomId, { fit, boxInView }) {
	const sync = useSync();
	const history = useEditorHistory();
	return useMemo(
		() => tableActions(sync, history, roomId, { fit, boxInView }),
		[sync, history, roomId, fit, boxInView],
	);
}
