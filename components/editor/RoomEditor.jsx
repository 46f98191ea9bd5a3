import { overlappingIds } from "@porchlight/domain/floor/overlap.js";
import { useEffect, useEffectEvent, useMemo } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { useCamera } from "../../hooks/useCamera.js";
import { useLayout } from "../../hooks/useLayout.js";
import { useRoomTables } from "../../hooks/useRestaurant.js";
import { useTableActions } from "../../hooks/useTableActions.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { openSheet } from "../../stores/useSheetStore.js";
import EditorCanvas from "./EditorCanvas.jsx";
import Inspector from "./Inspector.jsx";
import Palette from "./Palette.jsx";
import RowSheet from "./RowSheet.jsx";
import { useEditorShortcuts } from "./useEditorShortcuts.js";

const ROOM_FOR_HANDLES = 52;

export default function RoomEditor({ room }) {
	const styles = useStyles();
	const { isWide } = useLayout();
	const tables = useRoomTables(room);
	const overlapping = useMemo(() => overlappingIds(tables), [tables]);
	const view = useCamera(ROOM_FOR_HANDLES);
	const actions = useTableActions(room.id, view);
	const add = useLatestCallback(actions.add);
	const addRow = useLatestCallback(() =>
		openSheet(<RowSheet label={actions.suggestLabel()} onAdd={add} />),
	);
	useEditorShortcuts(actions);

	// By width alone, so that the keyboard coming up does not move the map.
	const fit = useEffectEvent(() => view.fit(tables));
	useEffect(() => fit(), [view.size?.width]);

	return (
		<View style={[styles.fill, isWide && styles.sideBySide]}>
			<View style={styles.fill}>
				<EditorCanvas
					room={room}
					tables={tables}
					overlapping={overlapping}
					view={view}
					actions={actions}
				/>
				<Palette onAdd={add} onAddRow={addRow} />
			</View>
			<View style={isWide ? styles.beside : styles.below}>
				<Inspector room={room} tables={tables} overlapping={overlapping} actions={actions} />
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ color }) => ({
	fill: { flex: 1 },
	sideBySide: { flexDirection: "row-reverse" },
	beside: {
		width: 320,
		borderRightWidth: 1,
		borderColor: color.hairline,
		backgroundColor: color.card,
	},
	below: {
		height: "33%",
		borderTopWidth: 1,
		borderColor: color.hairline,
		backgroundColor: color.card,
	},
}));
