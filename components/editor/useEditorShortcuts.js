import { GRID } from "@porchlight/domain/floor/measures.js";
import { useEditorHistory } from "../../hooks/useEditorHistory.js";
import { useShortcuts } from "../../hooks/useShortcuts";
import { useEditorStore } from "../../stores/useEditorStore.js";
import { DIRECTIONS } from "./directions.js";

export function useEditorShortcuts(actions) {
	const { undo, redo } = useEditorHistory();
	const arrows = DIRECTIONS.flatMap((direction) => [
		[`arrow${direction.name}`, () => actions.step(direction, GRID)],
		[`shift+arrow${direction.name}`, () => actions.step(direction, 1)],
	]);
	useShortcuts({
		...Object.fromEntries(arrows),
		delete: actions.remove,
		backspace: actions.remove,
		escape: () => useEditorStore.setState({ selectedIds: [], selectingSeveral: false }),
		"mod+a": actions.selectAll,
		"mod+d": actions.duplicate,
		"mod+z": undo,
		"mod+shift+z": redo,
		"mod+y": redo,
	});
}
