import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useTheme } from "../hooks/useTheme.js";

export default function Window({ children }) {
	const { scheme, color } = useTheme();
	return (
		<GestureHandlerRootView style={{ flex: 1, backgroundColor: color.page }}>
			<StatusBar style={scheme === "dark" ? "light" : "dark"} />
			<SafeAreaProvider>{children}</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
