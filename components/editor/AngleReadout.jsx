import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import { useEditorStore } from "../../stores/useEditorStore.js";
import Text from "../ui/Text.jsx";

/** The angle in mid-turn, at the top of the canvas where no finger covers it. */
export default function AngleReadout() {
	const styles = useStyles();
	const angle = useEditorStore((editor) => editor.angle);
	return (
		angle !== null && (
			<View style={styles.readout}>
				<Text variant="heading" tone="onAmber">
					{angle}°
				</Text>
			</View>
		)
	);
}

const useStyles = themedStyles(({ brand, space, radius }) => ({
	readout: {
		position: "absolute",
		top: space.md,
		alignSelf: "center",
		paddingHorizontal: space.lg,
		paddingVertical: space.xs,
		borderRadius: radius.pill,
		backgroundColor: brand.amber,
		pointerEvents: "none",
	},
}));
