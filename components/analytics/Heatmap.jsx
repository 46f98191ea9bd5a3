import { View } from "react-native";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

export default function Heatmap({ counts, weekdays, hours }) {
	const styles = useStyles();
	const { heat } = useTheme();
	const busiest = Math.max(...counts.flat());
	return (
		<Stack role="table" aria-label="Parties by weekday and hour" style={styles.grid}>
			<Stack row role="row" style={styles.grid}>
				<Text role="columnheader" variant="caption" tone="muted" style={styles.hour}>
					Hour
				</Text>
				{weekdays.map(({ label }) => (
					<Text key={label} role="columnheader" variant="caption" tone="muted" centered grow>
						{label}
					</Text>
				))}
			</Stack>
			{hours.map(({ hour, label }) => (
				<Stack key={hour} row role="row" style={styles.grid}>
					<Text role="rowheader" variant="caption" tone="muted" style={styles.hour}>
						{label}
					</Text>
					{weekdays.map(({ weekday }) => {
						const count = counts[weekday][hour];
						const { fill, ink } = heat[Math.ceil((count / busiest) * (heat.length - 1))];
						return (
							<View key={weekday} role="cell" style={[styles.cell, { backgroundColor: fill }]}>
								<Text variant="label" tone={ink}>
									{count || "·"}
								</Text>
							</View>
						);
					})}
				</Stack>
			))}
		</Stack>
	);
}

const useStyles = themedStyles(({ radius, textScale }) => ({
	grid: { rowGap: 3, columnGap: 3 },
	hour: { width: 42 * textScale },
	cell: {
		flex: 1,
		minHeight: 28,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.sm,
	},
}));
