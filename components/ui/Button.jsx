import { memo } from "react";
import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** `main` is the one amber action of a screen, `tone` tints a likely one, and `quiet` has no fill. */
function Button({ label, icon, main, quiet, tone, busy, grow, style, onPress, ...props }) {
	const styles = useStyles();
	const theme = useTheme();
	const ink = main ? "onAmber" : (tone ?? "plain");
	return (
		<Touchable
			aria-busy={busy}
			onPress={busy ? undefined : onPress}
			style={[
				styles.button,
				tone && theme.tinted[tone],
				quiet && styles.quiet,
				main && styles.main,
				grow && styles.grow,
				style,
			]}
			{...props}
		>
			{main && (
				<LinearGradient
					colors={theme.brand.gradient}
					end={{ x: 1, y: 1 }}
					style={styles.gradient}
				/>
			)}
			{busy ? (
				<ActivityIndicator aria-hidden color={theme.ink[ink]} />
			) : (
				icon && <Icon name={icon} size={18} tone={ink} />
			)}
			<Text variant="strong" tone={ink} numberOfLines={1}>
				{label}
			</Text>
		</Touchable>
	);
}

export default memo(Button);

const useStyles = themedStyles(({ color, brand, space, radius, target }) => ({
	button: {
		minHeight: target,
		minWidth: target,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		paddingHorizontal: space.md,
		borderRadius: radius.md,
		borderWidth: 1,
		borderColor: color.hairline,
		backgroundColor: color.raised,
	},
	main: {
		minHeight: 50,
		paddingHorizontal: space.xl,
		borderRadius: radius.lg,
		borderWidth: 0,
		backgroundColor: brand.amber,
		overflow: "hidden",
	},
	gradient: { ...StyleSheet.absoluteFill, zIndex: -1 },
	quiet: { borderColor: "transparent", backgroundColor: "transparent" },
	grow: { flexGrow: 1, flexShrink: 1 },
}));
