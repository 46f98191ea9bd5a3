import { chairsAround } from "@porchlight/domain/floor/chairs.js";
import { CHAIR } from "@porchlight/domain/floor/measures.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";
import TableWords from "./TableWords.jsx";

const CORNER_RADIUS = 14;
const ACTIVATE = [{ name: "activate" }];

// Fingers are handled by the canvas. These are for screen readers, and for a keyboard's click, which has no `detail`.
const activating = (onActivate, table) => ({
	role: "button",
	accessible: true,
	accessibilityActions: ACTIVATE,
	onAccessibilityAction: () => onActivate(table),
	onClick: (event) => event.detail === 0 && onActivate(table),
});

const chairStyle = ({ x, y, rotation, width }, { w, h }, backgroundColor) => ({
	left: w / 2 + x - width / 2,
	top: h / 2 + y - CHAIR.depth / 2,
	width,
	backgroundColor,
	transform: [{ rotate: `${rotation}deg` }],
});

/**
 * The one drawing of a table, in floor units. `tone` colours its border and words, and `fill` the
 * rest. `taken` chairs are drawn solid. `emphasis` is "forward" or "dimmed".
 */
function TableShape({ table, taken = 0, emphasis, name, pressed, onActivate, ...look }) {
	const { faded } = useTheme();
	const { tone, fill = tone } = emphasis === "dimmed" ? { tone: faded } : look;
	const { x, y, w, h, rotation, shape } = table;
	const borderRadius = shape === "round" ? Math.min(w, h) / 2 : CORNER_RADIUS;
	return (
		<View
			aria-label={name}
			aria-pressed={pressed}
			{...(onActivate && activating(onActivate, table))}
			style={[
				styles.table,

				{ left: x, top: y, width: w, height: h, transform: [{ rotate: `${rotation}deg` }] },
			]}
		>
			{chairsAround(table).map((chair, index) => (
				<View
					key={index}
					style={[styles.chair, chairStyle(chair, table, index < taken ? fill.ink : fill.edge)]}
				/>
			))}
			<View
				style={[
					styles.top,
					emphasis === "forward" && styles.forward,
					{
						borderRadius,
						borderColor: tone === faded ? tone.edge : tone.ink,
						backgroundColor: fill.tint,
					},
				]}
			/>
			{Boolean(table.label) && (
				<TableWords {...look} table={table} tone={tone} fill={fill} faint={tone === faded} />
			)}
		</View>
	);
}

export default memo(TableShape);

const styles = StyleSheet.create({
	table: { position: "absolute", alignItems: "center", justifyContent: "center" },
	top: { ...StyleSheet.absoluteFill, borderWidth: 2 },
	chair: { position: "absolute", height: CHAIR.depth, borderRadius: CHAIR.depth / 2 },
	forward: { borderWidth: 5 },
});
