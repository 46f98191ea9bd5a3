import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated from "react-native-reanimated";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import { hideToast } from "../../stores/useToastStore.js";
import Button from "./Button.jsx";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

const SHOWN_MS = 7000;
const ICONS = { green: "checkmark-circle", amber: "notifications", red: "alert-circle" };
const COUNTDOWN = {
	animationName: { from: { transform: [{ scaleX: 1 }] }, to: { transform: [{ scaleX: 0 }] } },
	animationDuration: SHOWN_MS,
	animationTimingFunction: "linear",
	animationFillMode: "forwards",
};

export default function Toast({ id, title, body, tone, action }) {
	const styles = useStyles();
	const { ink, edge } = useTheme().tone[tone];

	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(title);
		const timer = setTimeout(() => hideToast(id), SHOWN_MS);
		return () => clearTimeout(timer);
	}, [id, title]);

	function takeAction() {
		hideToast(id);
		action.onPress();
	}

	return (
		<Stack row role="alert" style={[styles.toast, { borderColor: edge }]}>
			<Icon name={ICONS[tone]} size={22} tone={tone} />
			<Stack grow gap="none">
				<Text variant="strong" numberOfLines={3}>
					{title}
				</Text>
				{Boolean(body) && (
					<Text variant="caption" tone="muted" numberOfLines={2}>
						{body}
					</Text>
				)}
			</Stack>
			{action && <Button tone="amber" label={action.label} onPress={takeAction} />}
			<IconButton quiet icon="close" label="Hide this message" onPress={() => hideToast(id)} />
			<Animated.View style={[styles.countdown, { backgroundColor: ink }, COUNTDOWN]} />
		</Stack>
	);
}

const useStyles = themedStyles(({ color, space, radius }) => ({
	toast: {
		overflow: "hidden",
		paddingLeft: space.md,
		paddingVertical: 6,
		borderWidth: 1,
		borderRadius: radius.lg,
		backgroundColor: color.raised,
		boxShadow: `0 4px 16px ${color.shadow}`,
		pointerEvents: "auto",
	},
	countdown: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		height: 3,
		transformOrigin: "left",
	},
}));
