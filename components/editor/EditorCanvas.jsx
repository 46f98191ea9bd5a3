import { DEFAULT_PRESET } from "@porchlight/domain/floor/presets.js";
import { toggled } from "@porchlight/domain/lists.js";
import { Keyboard, StyleSheet, View } from "react-native";
import { useEditorStore } from "../../stores/useEditorStore.js";
import Canvas from "../floor/Canvas.jsx";
import Button from "../ui/Button.jsx";
import EmptyState from "../ui/EmptyState.jsx";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import EditorTables from "./EditorTables.jsx";
import Guides from "./Guides.jsx";
import Handles from "./Handles.jsx";
import RoomGrid from "./RoomGrid.jsx";
import Selection from "./Selection.jsx";
import { useEditing } from "./useEditing.js";

const ZOOM_STEP = Math.SQRT2;

function tapTable(table) {
	const { selectingSeveral, selectedIds, select } = useEditorStore.getState();
	Keyboard.dismiss();
	if (!table) select([]);
	else select(selectingSeveral ? toggled(selectedIds, table.id) : [table.id]);
}

export default function EditorCanvas({ room, tables, overlapping, view, actions }) {
	const editing = useEditing(tables, actions);
	const selectedIds = useEditorStore((editor) => editor.selectedIds);
	const selectingSeveral = useEditorStore((editor) => editor.selectingSeveral);
	const selection = tables.filter((table) => selectedIds.includes(table.id));

	return (
		<View style={styles.frame}>
			<Canvas
				label={`Editing ${room.name}`}
				view={view}
				readTables={() => tables}
				onTap={tapTable}
				editing={editing}
			>
				<RoomGrid />
				<EditorTables
					tables={tables}
					selectedIds={selectedIds}
					overlapping={overlapping}
					onActivate={tapTable}
				/>
				<Selection tables={selection} pull={editing.pull} />
			</Canvas>
			<Guides camera={view.camera} pull={editing.pull} />
			{selection.length === 1 && !selectingSeveral && (
				<Handles table={selection[0]} camera={view.camera} pull={editing.pull} />
			)}
			{tables.length === 0 ? (
				<View style={StyleSheet.absoluteFill}>
					<EmptyState
						icon="add"
						title={`${room.name} is empty`}
						body="Tap a table below to add it, or add a whole numbered row at once."
					>
						<Button
							tone="amber"
							label="Add the first table"
							onPress={() => actions.add(DEFAULT_PRESET)}
						/>
					</EmptyState>
				</View>
			) : (
				<Stack row gap="xs" style={styles.zoom}>
					<IconButton icon="remove" label="Zoom out" onPress={() => view.zoomBy(1 / ZOOM_STEP)} />
					<IconButton icon="add" label="Zoom in" onPress={() => view.zoomBy(ZOOM_STEP)} />
					<IconButton icon="scan" label="Fit the map" onPress={() => view.fit(tables)} />
				</Stack>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1, overflow: "hidden" },
	zoom: { position: "absolute", right: 8, bottom: 8 },
});
