import { createContext, use } from "react";
import { StyleSheet } from "react-native";

// A context and not a store, because each of a screen's hundreds of readers would have to subscribe.
export const ThemeContext = createContext(null);

export const useTheme = () => use(ThemeContext);

/** Makes a hook for styles that are built from the theme, once for each theme. */
export function themedStyles(build) {
	const sheets = new Map();
	return function useStyles() {
		const theme = useTheme();
		if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
		return sheets.get(theme);
	};
}
