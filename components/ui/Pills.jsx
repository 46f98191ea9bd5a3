import { memo } from "react";
import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

export const numberOptions = (numbers) => numbers.map((value) => ({ value, label: String(value) }));

/** One choice out of `options`, each `{ value, label, icon? }`. With `fill` they share the width. */
function Pills({ label, options, value, onChange, fill, style }) {
	const styles = useStyles();
	return (
		<Stack row wrap gap="xs" role="radiogroup" aria-label={label} style={style}>
			{options.map((option) => {
				const chosen = option.value === value;
				const tone = chosen ? "amber" : "muted";
				return (
					<Touchable
						key={option.value}
						role="radio"
						aria-checked={chosen}
						onPress={() => onChange(option.value)}
						style={[styles.pill, fill && styles.fill, chosen && styles.chosen]}
					>
						{option.icon && <Icon name={option.icon} size={18} tone={tone} />}
						<Text variant="strong" tone={tone}>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</Stack>
	);
}

export default memo(Pills);

const useStyles = themedStyles(({ color, tone, space, radius, target }) => ({
	pill: {
		minWidth: target,
		minHeight: target,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		paddingHorizontal: space.lg,
		borderWidth: 1,
		borderColor: color.hairline,
		borderRadius: radius.pill,
		backgroundColor: color.raised,
	},
	fill: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.md },
	chosen: { borderColor: tone.amber.ink, backgroundColor: tone.amber.tint },
}));
