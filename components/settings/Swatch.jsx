import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

export default function Swatch({ label, chosen, background, onPress, children }) {
	const styles = useStyles();
	return (
		<Touchable
			role="radio"
			aria-label={label}
			aria-checked={chosen}
			onPress={onPress}
			style={[styles.swatch, chosen && styles.chosen]}
		>
			<View style={[styles.sample, { backgroundColor: background }]}>{children}</View>
			<Text variant="strong" tone={chosen ? "amber" : "muted"}>
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = themedStyles(({ color, tinted, space, radius }) => ({
	swatch: {
		flex: 1,
		alignItems: "center",
		gap: space.sm,
		paddingVertical: space.md,
		borderWidth: 1,
		borderColor: "transparent",
		borderRadius: radius.lg,
		backgroundColor: color.raised,
	},
	chosen: tinted.amber,
	sample: {
		width: 56,
		height: 56,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.lg,
	},
}));
