import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Text from "./Text.jsx";

export default function SpeechBubble({ outgoing, failed, children }) {
	const styles = useStyles();
	return (
		<View
			style={[styles.bubble, outgoing ? styles.outgoing : styles.incoming, failed && styles.failed]}
		>
			<Text selectable>{children}</Text>
		</View>
	);
}

const useStyles = themedStyles(({ color, tinted, space, radius }) => ({
	bubble: {
		flexShrink: 1,
		maxWidth: "85%",
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderWidth: 1,
		borderRadius: radius.xl,
	},
	outgoing: { ...tinted.amber, alignSelf: "flex-end", borderBottomRightRadius: radius.sm },
	incoming: {
		alignSelf: "flex-start",
		borderColor: color.hairline,
		borderBottomLeftRadius: radius.sm,
		backgroundColor: color.raised,
	},
	failed: tinted.red,
}));
