import { memo } from "react";
import { View } from "react-native";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import Text from "./Text.jsx";

function Chip({ label, tone }) {
	const styles = useStyles();
	const { ink, tint } = useTheme().tone[tone];
	return (
		<View style={[styles.chip, { backgroundColor: tint }]}>
			<View style={[styles.dot, { backgroundColor: ink }]} />
			<Text variant="label" tone={tone} numberOfLines={1}>
				{label}
			</Text>
		</View>
	);
}

export default memo(Chip);

const useStyles = themedStyles(({ radius }) => ({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 10,
		paddingVertical: 3,
		borderRadius: radius.pill,
	},
	dot: { width: 6, height: 6, borderRadius: radius.pill },
}));
