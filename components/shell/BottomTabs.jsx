import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../hooks/useTheme.js";
import Badge from "../ui/Badge.jsx";
import Icon from "../ui/Icon.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import { useTabs } from "./useTabs.js";

export default function BottomTabs(navigator) {
	const styles = useStyles();
	const tabs = useTabs(navigator);
	const { bottom } = useSafeAreaInsets();
	return (
		<View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
			{tabs.map(({ name, icon, tone, badge, touch }) => (
				<Touchable key={name} style={styles.tab} {...touch}>
					<View>
						<Icon name={icon} size={22} tone={tone} />
						<Badge count={badge} style={styles.badge} />
					</View>
					<Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
						{name}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

const useStyles = themedStyles(({ color }) => ({
	bar: {
		flexDirection: "row",
		borderTopWidth: 1,
		borderColor: color.hairline,
		backgroundColor: color.card,
	},
	tab: { flex: 1, minHeight: 58, alignItems: "center", justifyContent: "center" },
	// Five labels have to fit across a phone at any text size.
	label: { fontSize: 12 },
	badge: { right: -14 },
}));
