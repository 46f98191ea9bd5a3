import { memo } from "react";
import { StyleSheet } from "react-native";
import Icon from "./Icon.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

function Fact({ icon, tone = "muted", lines, tabular, children }) {
	return (
		<Stack row gap="xs" style={styles.fact}>
			<Icon name={icon} size={14} tone={tone} />
			<Text
				variant={tone === "muted" ? "caption" : "label"}
				tone={tone}
				numberOfLines={lines}
				tabular={tabular}
			>
				{children}
			</Text>
		</Stack>
	);
}

export default memo(Fact);

const styles = StyleSheet.create({ fact: { flexShrink: 1 } });
