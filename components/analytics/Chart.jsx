import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import Fact from "../ui/Fact.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

const HEIGHT = 210;
// So that a lone hour is not drawn as a wall.
const ROWS_FOR_FULL_BARS = 5;

const chartTheme = ({ color, font }) => ({
	background: color.card,
	plotBackground: color.card,
	grid: color.hairline,
	axis: color.outline,
	text: color.text,
	mutedText: color.muted,
	typography: { fontFamily: font.regular, axisLabelSize: 12 },
});

/** Bars for each of `series` over labelled `rows`. A null is a gap. The legend gives the tapped row's values. */
export default function Chart({ rows, series, unit: { format, shortestAxis }, empty }) {
	const styles = useStyles();
	const theme = useTheme();
	const [width, setWidth] = useState(0);
	const [tappedLabel, setTappedLabel] = useState(null);
	const tapped = rows.find((row) => row.label === tappedLabel);
	const highest = Math.max(0, ...rows.flatMap((row) => series.map(({ yKey }) => row[yKey])));
	if (highest === 0) return <Text tone="muted">{empty}</Text>;

	return (
		<Stack gap="none">
			<Stack row wrap role="status" style={styles.legend}>
				{tapped && <Text variant="label">{tapped.label}</Text>}
				{series.map(({ yKey, label, tone }) => (
					<Fact key={yKey} icon="square" tone={tone}>
						{tapped ? `${label} ${format(tapped[yKey])}` : label}
					</Fact>
				))}
				{!tapped && (
					<Text variant="caption" tone="muted">
						Tap a bar
					</Text>
				)}
			</Stack>
			<View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
				{width > 0 && (
					<BarChart
						data={rows}
						xKey="label"
						series={series.map(({ tone, ...line }) => ({ ...line, color: theme.tone[tone].hue }))}
						width={width}
						height={HEIGHT}
						theme={chartTheme(theme)}
						legend={false}
						barRadius={3}
						barWidthRatio={0.72 * Math.min(1, rows.length / ROWS_FOR_FULL_BARS)}
						yDomain={{ min: 0, max: Math.max(highest, shortestAxis), nice: true }}
						formatYLabel={format}
						interaction={{
							onSelect: ({ raw }) => setTappedLabel(raw.label),
							onDeselect: () => setTappedLabel(null),
						}}
					/>
				)}
			</View>
		</Stack>
	);
}

const useStyles = themedStyles(({ space }) => ({
	legend: { columnGap: space.md, rowGap: 0 },
	plot: { height: HEIGHT, marginHorizontal: -space.sm, overflow: "hidden" },
}));
