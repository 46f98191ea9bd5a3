import { useLayout } from "../../hooks/useLayout.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import Mark from "../ui/Mark.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import SlowSpinner from "./SlowSpinner.jsx";
import SyncStatus from "./SyncStatus.jsx";

export default function TitleBar({ children }) {
	const styles = useStyles();
	const { isPhone } = useLayout();
	const name = useRestaurant((view) => view.restaurant.name);
	return (
		<Stack gap="none" role="banner">
			<Stack row gap="md" style={[styles.bar, isPhone && styles.slim]}>
				<Mark size={isPhone ? 36 : 46} />
				<Text variant="name" grow role="heading" numberOfLines={1}>
					{name}
				</Text>
				<SlowSpinner />
				{children}
			</Stack>
			<SyncStatus />
		</Stack>
	);
}

const useStyles = themedStyles(({ color, space }) => ({
	bar: {
		minHeight: 56,
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
		borderBottomWidth: 1,
		borderColor: color.hairline,
	},
	slim: { paddingHorizontal: space.md, paddingVertical: 0 },
}));
