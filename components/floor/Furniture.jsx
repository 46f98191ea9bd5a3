import { boxAround, grown } from "@porchlight/domain/floor/geometry.js";
import { CHAIR } from "@porchlight/domain/floor/measures.js";
import { groupBy } from "@porchlight/domain/lists.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useLayout } from "../../hooks/useLayout.js";
import { pathsOf } from "./tablePaths.js";

const MARGIN = CHAIR.width;

// One table's change has the whole of its path read again, so no path holds more tables than this.
const TABLES_IN_A_PATH = 30;
const SteadyPath = memo(Path);

const joined = (parts, colorsOf) =>
	[...groupBy(parts, colorsOf)].flatMap(([colors, alike]) => {
		const pathOf = ({ index }) =>
			alike.length > TABLES_IN_A_PATH ? Math.floor(index / TABLES_IN_A_PATH) : 0;
		return [...groupBy(alike, pathOf)].map(([path, some]) => ({
			...some[0],
			key: `${colors} ${path}`,
			d: some.map(({ d }) => d).join(""),
		}));
	});

/**
 * Tables and chairs, from `pieces` of `{ table, fill, border, chairs, taken?, takenChairs? }`.
 * Those that share a colour share a path, so a full room is a few dozen elements and not thousands.
 */
export default function Furniture({ pieces, borderWidth = 2, zIndex, testID }) {
	const screen = useLayout();
	if (pieces.length === 0) return null;

	const tops = pieces.map(({ table, fill, border }, index) => ({
		index,
		fill,
		border,
		d: pathsOf(table).top,
	}));
	const chairs = pieces.flatMap(({ table, taken = 0, ...colors }, index) => [
		{ index, color: colors.takenChairs, d: pathsOf(table).chairs.slice(0, taken).join("") },
		{ index, color: colors.chairs, d: pathsOf(table).chairs.slice(taken).join("") },
	]);

	// A device draws an SVG into a bitmap of its laid-out size, so that is kept within the window's.
	const { x, y, w, h } = grown(boxAround(pieces.map(({ table }) => table)), MARGIN);
	const scale = Math.max(1, Math.max(w, h) / Math.max(screen.width, screen.height));
	const [width, height] = [Math.ceil(w / scale), Math.ceil(h / scale)];

	return (
		<View
			aria-hidden
			testID={testID}
			style={[styles.drawing, { left: x, top: y, zIndex, transform: [{ scale }] }]}
		>
			<Svg width={width} height={height} viewBox={`${x} ${y} ${width * scale} ${height * scale}`}>
				{joined(
					chairs.filter(({ color, d }) => color && d),
					({ color }) => color,
				).map(({ key, d, color }) => (
					<SteadyPath
						key={key}
						d={d}
						stroke={color}
						strokeWidth={CHAIR.depth}
						strokeLinecap="round"
					/>
				))}
				{joined(tops, ({ fill, border }) => `${fill} ${border}`).map(({ key, d, fill, border }) => (
					<SteadyPath key={key} d={d} fill={fill} stroke={border} strokeWidth={borderWidth} />
				))}
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	drawing: { position: "absolute", transformOrigin: "left top", pointerEvents: "none" },
});
