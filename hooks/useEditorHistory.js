import { keepInRoom } from "@porchlight/domain/floor/geometry.js";
import { reversed, stepFor, stillApplies, toBatch } from "@porchlight/domain/floor/steps.js";
import { useMemo } from "react";
import { useEditorStore } from "../stores/useEditorStore.js";
import { showToast } from "../stores/useToastStore.js";
import { unlessRefused } from "./useAct.js";
import { useSync } from "./useRestaurant.js";

function historyFor(sync) {
	const allTables = () => sync.view().tables;
	const apply = (step) => sync.dispatch("arrangeTables", toBatch(step));

	/** One queued write and one undo step. Throws the Refusal if a rule has one. */
	function save(written, removed) {
		const step = stepFor(sync.view(), written.map(keepInRoom), removed);
		if (step.length > 0) {
			apply(step);
			useEditorStore.getState().remember(step);
		}
		return step;
	}

	function showWhatChanged(step) {
		const changed = allTables().filter((table) => step.some(({ id }) => id === table.id));
		useEditorStore.setState(({ roomId }) => ({
			roomId: changed[0]?.roomId ?? roomId,
			selectedIds: changed.map(({ id }) => id),
		}));
	}

	// A step that can no longer be taken is dropped, so that it does not bar the way to older ones.
	const travel = (from, to, verb) => () => {
		const last = useEditorStore.getState()[from].at(-1);
		if (!last) return;
		useEditorStore.setState((editor) => ({ [from]: editor[from].slice(0, -1) }));
		const step = reversed(last);
		if (!stillApplies(step, allTables())) {
			showToast({
				tone: "amber",
				title: `Can't ${verb} that`,
				body: "The table has since been changed on another device, or deleted.",
			});
		} else if (unlessRefused(() => apply(step))) {
			useEditorStore.setState((editor) => ({ [to]: [...editor[to], step] }));
			showWhatChanged(step);
		}
	};

	return {
		save,
		undo: travel("undoable", "redoable", "undo"),
		redo: travel("redoable", "undoable", "redo"),
	};
}

export function useEditorHistory() {
	const sync = useSync();
	return useMemo(() => historyFor(sync), [sync]);
}
