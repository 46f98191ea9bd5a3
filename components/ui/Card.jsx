import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

export default function Card({ icon, title, subtitle, style, children }) {
	const styles = useStyles();
	return (
		<Stack gap="lg" role="group" aria-label={title} style={[styles.card, style]}>
			{title && (
				<Stack row gap="md">
					{icon && <Icon name={icon} size={24} tone="amber" />}
					<Stack grow gap="none">
						<Text variant="heading" role="heading" aria-level={2}>
							{title}
						</Text>
						{subtitle && <Text tone="muted">{subtitle}</Text>}
					</Stack>
				</Stack>
			)}
			{children}
		</Stack>
	);
}

const useStyles = themedStyles(({ panel, space }) => ({ card: { ...panel, padding: space.lg } }));
