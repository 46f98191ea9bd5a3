import { memo } from "react";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

function IconButton({ icon, label, tone, quiet, style, children, ...props }) {
	const styles = useStyles();
	const { tinted } = useTheme();
	return (
		<Touchable
			aria-label={label}

			style={[styles.button, tinted[tone], quiet && styles.quiet, style]}
			{...props}
		>
			{icon && <Icon name={icon} tone={tone ?? (quiet ? "muted" : "plain")} />}
			{children}
		</Touchable>
	);
}

export default memo(IconButton);

const useStyles = themedStyles(({ color, radius, target }) => ({
	button: {
		width: target,
		height: target,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.md,
		borderWidth: 1,
		borderColor: color.hairline,
		backgroundColor: color.raised,
	},
	quiet: { borderColor: "transparent", backgroundColor: "transparent" },
}));
