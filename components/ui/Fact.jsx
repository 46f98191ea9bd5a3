import { StyleSheet } from "react-native";
import Icon from "./Icon.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

export default function Fact({ icon, tone = "muted", lines, children }) {
	return (
		<Stack row gap="xs" style={styles.fact}>
			<Icon name={icon} size={14} tone={tone} />
			<Text variant={tone === "muted" ? "caption" : "label"} tone={tone} numberOfLines={lines}>
				{children}
			</Text>
		</Stack>
	);
}

const styles = StyleSheet.create({ fact: { flexShrink: 1 } });
