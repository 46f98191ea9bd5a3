import LiveFloor from "../floor/LiveFloor.jsx";
import StandHeader from "../waitlist/StandHeader.jsx";

export default function FloorScreen() {
	return (
		<>
			<StandHeader />
			<LiveFloor />
		</>
	);
}
