import { useEditorHistory } from "../../hooks/useEditorHistory.js";
import { useLayout } from "../../hooks/useLayout.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { useEditorStore } from "../../stores/useEditorStore.js";
import { wakesPane } from "../../stores/usePaneStore.js";
import { setPreferences, usePreferencesStore } from "../../stores/usePreferencesStore.js";
import Button from "../ui/Button.jsx";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import ToolButton from "../ui/ToolButton.jsx";

export default function EditorToolbar({ onDone }) {
	const styles = useStyles();
	const { isPhone } = useLayout();
	const { undo, redo } = useEditorHistory();
	const canUndo = useEditorStore((editor) => editor.undoable.length > 0);
	const canRedo = useEditorStore((editor) => editor.redoable.length > 0);
	const several = useEditorStore((editor) => editor.selectingSeveral);
	const selectSeveral = useEditorStore((editor) => editor.selectSeveral);
	const snapping = usePreferencesStore((preferences) => preferences.snapping);
	return (
		<Stack row style={styles.toolbar}>
			{!isPhone && (
				<Stack grow gap="none">
					<Text variant="title" role="heading">
						Floor map
					</Text>
					<Text variant="caption" tone="muted">
						Changes save as you make them
					</Text>
				</Stack>
			)}
			<Stack row grow={isPhone}>
				<IconButton icon="arrow-undo" label="Undo" disabled={!canUndo} onPress={undo} />
				<IconButton icon="arrow-redo" label="Redo" disabled={!canRedo} onPress={redo} />
				<ToolButton
					icon="checkbox-outline"
					label="Select several"
					on={several}
					onPress={() => selectSeveral(!several)}
				/>
				<ToolButton
					icon="magnet-outline"
					label="Snap"
					on={snapping}
					onPress={() => setPreferences({ snapping: !snapping })}
				/>
			</Stack>
			<Button
				main
				label="Done"
				onPress={onDone}
				onPressIn={wakesPane("Main")}
				style={styles.done}
			/>
		</Stack>
	);
}

const useStyles = themedStyles(({ color, space, radius, target }) => ({
	toolbar: {
		paddingLeft: space.lg,
		paddingRight: space.md,
		paddingVertical: space.sm,
		borderBottomWidth: 1,
		borderColor: color.hairline,
	},
	done: { minHeight: target, borderRadius: radius.md },
}));
