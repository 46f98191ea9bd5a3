import { initialsOf } from "@porchlight/domain/text.js";
import { Text, View } from "react-native";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";

export default function Avatar({ server, small }) {
	const styles = useStyles();
	const { ink } = useTheme().serverTone(server);
	return (
		<View aria-hidden style={[styles.avatar, small && styles.small, { backgroundColor: ink }]}>
			<Text allowFontScaling={false} style={[styles.initials, small && styles.smallInitials]}>
				{initialsOf(server.name)}
			</Text>
		</View>
	);
}

const useStyles = themedStyles(({ color, font, radius }) => ({
	avatar: {
		width: 40,
		height: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
	},
	small: { width: 30, height: 20 },
	initials: { color: color.card, fontFamily: font.bold, fontSize: 15 },
	smallInitials: { fontSize: 12 },
}));
