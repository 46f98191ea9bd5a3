import { themeFor } from "../../constants/theme.js";
import { ThemeContext } from "../../hooks/useTheme.js";
import { usePreferencesStore } from "../../stores/usePreferencesStore.js";

export default function ThemeProvider({ children }) {
	const theme = usePreferencesStore(({ scheme, textSize }) => themeFor(scheme, textSize));
	return <ThemeContext value={theme}>{children}</ThemeContext>;
}
