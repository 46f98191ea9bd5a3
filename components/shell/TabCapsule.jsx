import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useLayout } from "../../hooks/useLayout.js";
import { useTabSpan } from "../../hooks/useTabSpan.js";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import Badge from "../ui/Badge.jsx";
import Icon from "../ui/Icon.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import { useTabs } from "./useTabs.js";

const WIDTH_FOR_ICONS = 900;
const SLIDE = { transitionProperty: ["left", "width"], transitionDuration: 160 };

export default function TabCapsule(navigator) {
	const styles = useStyles();
	const tabs = useTabs(navigator);
	const hasRoomForIcons = useLayout().width / useTheme().textScale >= WIDTH_FOR_ICONS;
	const { measure, ...span } = useTabSpan(
		tabs.map(({ name }) => name),
		navigator.state.index,
	);

	return (
		<View style={styles.capsule}>
			<View role="tablist" style={styles.tabs}>
				{span.width > 0 && <Animated.View style={[styles.highlight, SLIDE, span]} />}
				{tabs.map(({ name, icon, tone, badge, touch }) => (
					<Touchable key={name} onLayout={measure(name)} style={styles.tab} {...touch}>
						{hasRoomForIcons && <Icon name={icon} tone={tone} />}
						<Text variant="strong" tone={tone}>
							{name}
						</Text>
						<Badge count={badge} />
					</Touchable>
				))}
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ color, panel, tinted, space, radius, target }) => ({
	capsule: { ...panel, padding: space.xs, backgroundColor: color.raised },
	tabs: { flexDirection: "row" },
	highlight: {
		...tinted.amber,
		position: "absolute",
		top: 0,
		bottom: 0,
		borderWidth: 2,
		borderRadius: radius.lg,
	},
	tab: {
		minHeight: target,
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		paddingHorizontal: space.lg,
	},
}));
