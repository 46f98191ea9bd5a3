import { boxAround } from "@porchlight/domain/floor/geometry.js";
import { tablesInRoom } from "@porchlight/domain/tables.js";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import { useCamera } from "../../hooks/useCamera.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import Canvas from "./Canvas.jsx";
import NoTables from "./NoTables.jsx";

/** A room in service, drawn by `children(tables)`. It stays fitted until the host moves it. */
export default function FloorMap({ room, onTapTable, children }) {
	const tables = useRestaurant((snapshot) => tablesInRoom(snapshot, room.id));
	const view = useCamera();
	const extent = JSON.stringify(boxAround(tables));
	const refit = useEffectEvent(() => view.moved || view.fit(tables));

	useEffect(() => {
		refit();
	}, [extent, view.size]);

	// Wherever she had moved it to may be off the screen once that has turned.
	const fit = useEffectEvent(() => view.fit(tables));
	useEffect(() => fit(), [view.size?.width]);

	if (tables.length === 0) return <NoTables room={room} />;
	return (
		<Stack grow>
			<Canvas
				label={`Map of ${room.name}`}
				view={view}
				tables={tables}
				onTap={(table) => table && onTapTable(table)}
			>
				{children(tables)}
			</Canvas>
			{view.moved && (
				<IconButton
					icon="scan"
					label="Fit the map"
					onPress={() => view.fit(tables)}
					style={styles.fit}
				/>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({ fit: { position: "absolute", top: 8, right: 8 } });
