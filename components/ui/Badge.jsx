import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Text from "./Text.jsx";

/** A count on its parent's corner. The parent's own label has to say it too. */
export default function Badge({ count, style }) {
	const styles = useStyles();
	if (!count) return null;
	return (
		<View aria-hidden style={[styles.badge, style]}>
			<Text variant="label" tone="onAmber">
				{count}
			</Text>
		</View>
	);
}

const useStyles = themedStyles(({ brand, radius }) => ({
	badge: {
		position: "absolute",
		top: -6,
		right: -6,
		minWidth: 20,
		minHeight: 20,
		paddingHorizontal: 5,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
		backgroundColor: brand.amber,
	},
}));
