import { boxesMeet, boxOf, moved } from "@porchlight/domain/floor/geometry.js";
import { pick } from "@porchlight/domain/lists.js";
import { useEffect, useLayoutEffect, useMemo, useReducer } from "react";
import { Keyboard } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";
import { useEditorStore } from "../../stores/useEditorStore.js";
import { usePreferencesStore } from "../../stores/usePreferencesStore.js";

const FRAME = ["x", "y", "w", "h", "rotation"];
const idsOf = (tables) => tables.map(({ id }) => id);

function onGrab(grab) {
	Keyboard.dismiss();
	useEditorStore.setState({
		grab,
		...(grab.kind === "move" && { selectedIds: idsOf(grab.tables) }),
	});
}

const onTurn = (angle) => useEditorStore.setState({ angle });

/** What the canvas's gesture needs in order to edit: the scene to grab from, and where to report. */
export function useEditing(tables, actions) {
	const selectedIds = useEditorStore((editor) => editor.selectedIds);
	const selectingSeveral = useEditorStore((editor) => editor.selectingSeveral);
	const snapping = usePreferencesStore((preferences) => preferences.snapping);
	const scene = useSharedValue(null);
	const pull = useSharedValue(null);
	const [releases, countRelease] = useReducer((count) => count + 1, 0);

	useLayoutEffect(() => {
		scene.set({ tables, selectedIds, selectingSeveral, snapping });
	}, [scene, tables, selectedIds, selectingSeveral, snapping]);

	const onRelease = useLatestCallback((outcome) => {
		const { lasso, offset, frame } = outcome ?? {};
		if (lasso) {
			const caught = idsOf(tables.filter((table) => boxesMeet(boxOf(table), lasso)));
			useEditorStore.getState().select([...new Set([...selectedIds, ...caught])]);
		} else if (frame) {
			actions.changeEach((table) => (offset ? moved(table, offset) : pick(frame, FRAME)));
		}
		useEditorStore.setState({ grab: null, angle: null });
		countRelease();
	});

	// Only once the tables are drawn in their new places, or they would flick back to the old ones.
	useEffect(() => pull.set(null), [pull, releases]);

	return useMemo(() => ({ scene, pull, onGrab, onTurn, onRelease }), [scene, pull, onRelease]);
}
