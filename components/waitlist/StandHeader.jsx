import { View } from "react-native";
import { useSeatMode } from "../../hooks/useSeatMode.js";
import { themedStyles } from "../../hooks/useTheme.js";
import SeatPrompt from "./SeatPrompt.jsx";
import StandFigures from "./StandFigures.jsx";

/** The stand's figures or, in seat mode, what to do. */
export default function StandHeader() {
	const styles = useStyles();
	const seatMode = useSeatMode();
	return (
		<>
			{seatMode.party && <SeatPrompt {...seatMode} style={styles.header} />}
			<View style={seatMode.party && styles.away}>
				<StandFigures style={styles.header} />
			</View>
		</>
	);
}

const useStyles = themedStyles(({ color, space }) => ({
	header: {
		minHeight: 62,
		paddingHorizontal: space.lg,
		paddingVertical: space.xs,
		borderBottomWidth: 1,
		borderColor: color.hairline,
	},
	away: { display: "none" },
}));
