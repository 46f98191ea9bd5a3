import { ScrollView } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";

/** A scrolling column, no wider than is comfortable to read. */
export default function Page({ maxWidth = 760, centered, children }) {
	const styles = useStyles();
	return (
		<ScrollView
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, { maxWidth }, centered && styles.centered]}
		>
			{children}
		</ScrollView>
	);
}

const useStyles = themedStyles(({ space }) => ({
	content: { flexGrow: 1, width: "100%", alignSelf: "center", gap: space.lg, padding: space.lg },
	centered: { justifyContent: "center" },
}));
