import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

export default function LinkRow({ icon, title, subtitle, onPress }) {
	const styles = useStyles();
	return (
		<Touchable onPress={onPress} style={styles.row}>
			<Icon name={icon} size={24} tone="amber" />
			<Stack grow gap="none">
				<Text variant="heading">{title}</Text>
				{subtitle && <Text tone="muted">{subtitle}</Text>}
			</Stack>
			<Icon name="chevron-forward" />
		</Touchable>
	);
}

const useStyles = themedStyles(({ panel, space }) => ({
	row: { ...panel, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.lg },
}));
