import { StyleSheet, View } from "react-native";
import EditorTables from "../editor/EditorTables.jsx";

const TABLES = [
	{ label: "T1", shape: "round", seats: 4, x: 20, y: 20, w: 84, h: 84, rotation: 45 },
	{ label: "T2", shape: "rect", seats: 4, x: 148, y: 66, w: 124, h: 84, rotation: -15 },
	{ label: "T3", shape: "rect", seats: 2, x: 26, y: 136, w: 68, h: 68, rotation: 90 },
].map((table) => ({ ...table, id: table.label, state: "open" }));

export default function MapPicture() {
	return (
		<View style={styles.room}>
			<EditorTables tables={TABLES} selectedIds={["T2"]} />
		</View>
	);
}

const styles = StyleSheet.create({ room: { width: 296, height: 216, alignSelf: "center" } });
