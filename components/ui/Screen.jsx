import { KeyboardAvoidingView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { themedStyles } from "../../hooks/useTheme.js";

/** Fills the window, clear of its notches, its system bars and the keyboard. */
export default function Screen({ edges, children }) {
	const styles = useStyles();
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.screen}>
			<SafeAreaView edges={edges} style={styles.screen}>
				{children}
			</SafeAreaView>
		</KeyboardAvoidingView>
	);
}

const useStyles = themedStyles(({ color }) => ({
	screen: { flex: 1, backgroundColor: color.page },
}));
