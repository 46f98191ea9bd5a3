import { View } from "react-native";
import { PARTY_LOOKS } from "../../constants/statuses.js";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";

export default function PartyFrame({ party, highlighted, children }) {
	const styles = useStyles();
	const { ink } = useTheme();
	return (
		<View
			role="group"
			aria-label={party.name}
			style={[styles.card, highlighted && styles.highlighted]}
		>
			<View style={[styles.strip, { backgroundColor: ink[PARTY_LOOKS[party.status].tone] }]} />
			{children}
		</View>
	);
}

const useStyles = themedStyles(({ panel, ink, space, radius }) => ({
	card: {
		...panel,
		flexGrow: 1,
		justifyContent: "space-between",
		gap: space.sm,
		overflow: "hidden",
		padding: space.md,
		borderRadius: radius.lg,
	},
	highlighted: { borderColor: ink.amber },
	strip: { position: "absolute", top: 0, left: 0, right: 0, height: 3 },
}));
