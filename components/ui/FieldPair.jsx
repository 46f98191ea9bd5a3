import { StyleSheet, View } from "react-native";
import Stack from "./Stack.jsx";

/** Two fields side by side, or one over the other where each cannot have `minWidth`. */
export default function FieldPair({ minWidth = 0, children: [first, second] }) {
	const half = { flexGrow: 1, flexBasis: minWidth };
	return (
		<Stack row wrap gap="md" style={styles.pair}>
			<View style={half}>{first}</View>
			<View style={half}>{second}</View>
		</Stack>
	);
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
