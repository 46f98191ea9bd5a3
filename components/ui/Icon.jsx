import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";

// The glyph by itself. The font is loaded at start-up, and <Ionicons> would check it again for each icon.
function Icon({ name, size = 20, tone = "muted", color }) {
	const { ink } = useTheme();
	return (
		<Text
			aria-hidden
			allowFontScaling={false}
			style={[styles.glyph, { fontSize: size, color: color ?? ink[tone] }]}
		>
			{String.fromCodePoint(Ionicons.glyphMap[name])}
		</Text>
	);
}

export default memo(Icon);

const styles = StyleSheet.create({
	glyph: { position: "static", fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});
