import { memo } from "react";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import { hideToast } from "../../stores/useToastStore.js";
import Button from "./Button.jsx";
import Countdown from "./Countdown.jsx";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

const ICONS = { green: "checkmark-circle", amber: "notifications", red: "alert-circle" };

function Toast({ id, title, body, tone, action, hiddenAt }) {
	const styles = useStyles();
	const { ink, edge } = useTheme().tone[tone];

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
			<Countdown key={id} until={hiddenAt} color={ink} />
		</Stack>
	);
}

export default memo(Toast);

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
}));
