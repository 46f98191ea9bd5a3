import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

/** On the web a tab that is not showing stays in the page, where the Tab key would still reach it. */
export default function TabScene({ children }) {
	return <View style={[styles.scene, !useIsFocused() && styles.away]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, away: { visibility: "hidden" } });
