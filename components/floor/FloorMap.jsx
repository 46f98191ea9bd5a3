import { boxAround } from "@porchlight/domain/floor/geometry.js";
import { tablesInRoom } from "@porchlight/domain/tables.js";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import { useCamera } from "../../hooks/useCamera.js";
import { useRestaurant, useSync } from "../../hooks/useRestaurant.js";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import Canvas from "./Canvas.jsx";
import NoTables from "./NoTables.jsx";

/** A room in service, whose `children` draw the tables. It stays fitted until the host moves it. */
export default function FloorMap({ room, onTapTable, children }) {
	const sync = useSync();
	const view = useCamera();
	const readTables = () => tablesInRoom(sync.view(), room.id);
	const extent = useRestaurant((snapshot) => {
		const tables = tablesInRoom(snapshot, room.id);
		return tables.length > 0 && boxAround(tables);
	});
	const fit = useEffectEvent(
		(evenIfMoved) => (evenIfMoved || !view.moved) && view.fit(readTables()),
	);

	useEffect(() => void fit(false), [extent, view.size]);
	// Wherever she had moved it to may be off the screen once that has turned.
	useEffect(() => void fit(true), [view.size?.width]);

	if (!extent) return <NoTables room={room} />;
	return (
		<Stack grow>
			<Canvas
				label={`Map of ${room.name}`}
				view={view}
				readTables={readTables}
				onTap={(table) => table && onTapTable(table)}
			>
				{children}
			</Canvas>
			{view.moved && (
				<IconButton
					icon="scan"
					label="Fit the map"
					onPress={() => view.fit(readTables())}
					style={styles.fit}
				/>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({ fit: { position: "absolute", top: 8, right: 8 } });
