import { ScrollView, View } from "react-native";
import { useLayout } from "../../hooks/useLayout.js";
import { themedStyles } from "../../hooks/useTheme.js";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

export default function Lesson({ title, body, Picture }) {
	const styles = useStyles();
	const { isWide } = useLayout();
	return (
		<ScrollView style={styles.page} contentContainerStyle={styles.content}>
			<View style={[styles.card, isWide && styles.wideCard]}>
				<View aria-hidden style={[styles.stage, isWide && styles.half]}>
					<Stack style={styles.picture}>
						<Picture />
					</Stack>
				</View>
				<Stack gap="md" style={[styles.words, isWide && styles.half]}>
					<Text variant="brand" role="heading" aria-level={2}>
						{title}
					</Text>
					<Text variant="input" tone="muted">
						{body}
					</Text>
				</Stack>
			</View>
		</ScrollView>
	);
}

const useStyles = themedStyles(({ color, panel, space, radius }) => ({
	// Otherwise a browser keeps a sideways swipe for itself.
	page: { touchAction: "pan-y" },
	content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
	card: { ...panel, width: "100%", maxWidth: 560, padding: space.sm, borderRadius: radius.xxl },
	wideCard: { flexGrow: 1, maxWidth: 940, maxHeight: 440, flexDirection: "row" },
	half: { flex: 1 },
	stage: {
		minHeight: 250,
		alignItems: "center",
		justifyContent: "center",
		padding: space.lg,
		borderRadius: radius.xl,
		backgroundColor: color.page,
		pointerEvents: "none",
	},
	picture: { width: "100%", maxWidth: 360 },
	words: { justifyContent: "center", padding: space.xxl },
}));
