import { StyleSheet } from "react-native";
import { useLayout } from "../../hooks/useLayout.js";
import { useIsSeating } from "../../hooks/useSeatMode.js";
import LiveFloor from "../floor/LiveFloor.jsx";
import Pane from "../ui/Pane.jsx";
import Stack from "../ui/Stack.jsx";
import PartyList from "./PartyList.jsx";
import StandFigures from "./StandFigures.jsx";
import StandHeader from "./StandHeader.jsx";

/** A phone has no room for the floor beside the list, so the floor takes its place in seat mode. */
export default function PhoneStand({ onSeat }) {
	const { isWide } = useLayout();
	const isSeating = useIsSeating();
	return (
		<>
			{(isSeating || !isWide) && <StandHeader />}
			<Stack grow>
				<Pane shown={!isSeating}>
					<PartyList
						columns={isWide ? 2 : 1}
						besideAdd={isWide && <StandFigures style={styles.figures} />}
						onSeat={onSeat}
					/>
				</Pane>
				<Pane name="Seating" shown={isSeating}>
					<LiveFloor />
				</Pane>
			</Stack>
		</>
	);
}

const styles = StyleSheet.create({
	// Toasts cover these, so the switch stands away from where their buttons come and go.
	figures: { width: 416, flexDirection: "row-reverse", paddingHorizontal: 8 },
});
