import { ScrollView } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import { useEditorStore } from "../../stores/useEditorStore.js";
import RoomPanel from "./RoomPanel.jsx";
import SelectionPanel from "./SelectionPanel.jsx";

export default function Inspector({ room, tables, overlapping, actions }) {
	const styles = useStyles();
	const selectedIds = useEditorStore((editor) => editor.selectedIds);
	const selection = tables.filter((table) => selectedIds.includes(table.id));
	return (
		<ScrollView
			role="region"
			aria-label="Inspector"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		>
			{selection.length > 0 ? (
				<SelectionPanel
					selection={selection}
					ids={selectedIds}
					overlapping={overlapping}
					actions={actions}
				/>
			) : (
				<RoomPanel
					room={room}
					tables={tables}
					overlapping={overlapping}
					onSelectAll={actions.selectAll}
				/>
			)}
		</ScrollView>
	);
}

const useStyles = themedStyles(({ space }) => ({
	content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
