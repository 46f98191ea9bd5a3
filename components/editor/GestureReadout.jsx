import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import { useEditorStore } from "../../stores/useEditorStore.js";
import Text from "../ui/Text.jsx";

const reading = ({ grab, preview }) =>
	preview && (grab?.kind === "rotate" ? `${preview.rotation}°` : `${preview.w} × ${preview.h}`);

/** The angle or size in mid-gesture, at the top of the canvas where no finger covers it. */
export default function GestureReadout() {
	const styles = useStyles();
	const text = useEditorStore(reading);
	return (
		text && (
			<View style={styles.readout}>
				<Text variant="heading" tone="onAmber">
					{text}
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
