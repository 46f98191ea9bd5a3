import LiveFloor from "../floor/LiveFloor.jsx";
import StandHeader from "../waitlist/StandHeader.jsx";

export default function FloorScreen({ navigation, route }) {
	// A phone comes here from the list to choose a table, and goes back once it has.
	function returnToList() {
		if (!route.params?.fromList) return;
		navigation.setParams({ fromList: false });
		navigation.navigate("Waitlist");
	}

	return (
		<>
			<StandHeader onSeatModeEnd={returnToList} />
			<LiveFloor onSeated={returnToList} />
		</>
	);
}
