import { StyleSheet } from "react-native";
import { themeFor } from "../constants/theme.js";
import { usePreferencesStore } from "../stores/usePreferencesStore.js";

const selectTheme = ({ scheme, textSize }) => themeFor(scheme, textSize);

export const useTheme = () => usePreferencesStore(selectTheme);

/** Makes a hook for styles that are built from the theme, once for each theme. */
export function themedStyles(build) {
	const sheets = new Map();
	return function useStyles() {
		const theme = useTheme();
		if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
		return sheets.get(theme);
	};
}
