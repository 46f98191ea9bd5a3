import { GRID, ROOM } from "@porchlight/domain/floor/measures.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";

const SPACING = GRID * 2;
const linesAcross = (length) =>
	Array.from({ length: length / SPACING - 1 }, (_, index) => (index + 1) * SPACING);

// Thin views and not an SVG pattern, which a phone would draw into a bitmap the size of the room.
function RoomGrid() {
	const styles = useStyles();
	return (
		<View style={styles.floor}>
			{linesAcross(ROOM.width).map((left) => (
				<View key={left} style={[styles.upright, { left }]} />
			))}
			{linesAcross(ROOM.height).map((top) => (
				<View key={top} style={[styles.level, { top }]} />
			))}
			<View style={styles.walls} />
		</View>
	);
}

export default memo(RoomGrid);

const useStyles = themedStyles(({ color }) => ({
	floor: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
	walls: { ...StyleSheet.absoluteFill, margin: -4, borderWidth: 4, borderColor: color.outline },
	upright: { position: "absolute", width: 1.5, height: "100%", backgroundColor: color.grid },
	level: { position: "absolute", height: 1.5, width: "100%", backgroundColor: color.grid },
}));
