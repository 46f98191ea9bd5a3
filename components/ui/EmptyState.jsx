import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

export default function EmptyState({ icon, title, body, children }) {
	const styles = useStyles();
	return (
		<Stack gap="md" style={styles.empty}>
			<View style={styles.halo}>
				<Icon name={icon} size={32} tone="amber" />
			</View>
			<Text variant="title" centered role="heading" aria-level={2}>
				{title}
			</Text>
			{body && (
				<Text tone="muted" centered style={styles.body}>
					{body}
				</Text>
			)}
			{children}
		</Stack>
	);
}

const useStyles = themedStyles(({ tone, space, radius }) => ({
	empty: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xxl },
	halo: { padding: space.xl, borderRadius: radius.pill, backgroundColor: tone.amber.tint },
	body: { maxWidth: 340 },
}));
