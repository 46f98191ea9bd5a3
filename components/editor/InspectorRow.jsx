import { themedStyles } from "../../hooks/useTheme.js";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

export default function InspectorRow({ label, children }) {
	const styles = useStyles();
	return (
		<Stack row>
			<Text variant="label" tone="muted" style={styles.label}>
				{label}
			</Text>
			<Stack grow>{children}</Stack>
		</Stack>
	);
}

const useStyles = themedStyles(({ textScale }) => ({ label: { width: 48 * textScale } }));
