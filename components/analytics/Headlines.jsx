import { themedStyles } from "../../hooks/useTheme.js";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import { COUNT, MINUTES, PERCENT } from "./units.js";

const FIGURES = [
	["Parties", "parties", COUNT],
	["Seated", "seated", COUNT],
	["Average wait", "avgWaitMin", MINUTES],
	["Median wait", "medianWaitMin", MINUTES],
	["No-shows", "noShowRate", PERCENT],
];

export default function Headlines({ totals }) {
	const styles = useStyles();
	return (
		<Stack row wrap gap="lg" style={styles.strip}>
			{FIGURES.map(([label, field, { format }]) => (
				<Stack key={field} gap="none" role="group" aria-label={label} style={styles.figure}>
					<Text variant="figure" tone="amber">
						{format(totals[field])}
					</Text>
					<Text variant="caption" tone="muted">
						{label}
					</Text>
				</Stack>
			))}
		</Stack>
	);
}

const useStyles = themedStyles(({ panel, space }) => ({
	strip: { ...panel, padding: space.lg },
	figure: { flexGrow: 1, flexBasis: 130, alignItems: "center" },
}));
