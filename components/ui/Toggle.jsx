import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** A switch whose words are part of its target. `text` may say more than its fixed `label`. */
export default function Toggle({ label, text = label, variant = "strong", value, onChange }) {
	const styles = useStyles();
	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={value}
			onPress={() => onChange(!value)}
			style={styles.toggle}
		>
			<Text variant={variant}>{text}</Text>
			<View style={[styles.track, value && styles.trackOn]}>
				<View style={[styles.thumb, value && styles.thumbOn]} />
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles(({ color, brand, space, radius, target }) => ({
	toggle: {
		minHeight: target,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: space.sm,
	},
	track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: color.outline },
	trackOn: { alignItems: "flex-end", backgroundColor: brand.amber },
	thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: brand.paper },
	thumbOn: { backgroundColor: brand.onAmber },
}));
