import { useLayout } from "../../hooks/useLayout.js";
import { useIsSeating } from "../../hooks/useSeatMode.js";
import LiveFloor from "../floor/LiveFloor.jsx";
import Pane from "../ui/Pane.jsx";
import Stack from "../ui/Stack.jsx";
import PartyList from "./PartyList.jsx";
import StandHeader from "./StandHeader.jsx";

const HEADER_IN_FOOTER = <StandHeader inFooter />;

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
						besideAdd={isWide && HEADER_IN_FOOTER}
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
