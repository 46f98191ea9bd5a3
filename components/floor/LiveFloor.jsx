import { isFree } from "@porchlight/domain/tables.js";
import { memo, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useLayout } from "../../hooks/useLayout.js";
import { useSync } from "../../hooks/useRestaurant.js";
import { partyToSeat } from "../../stores/useSeatModeStore.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Stack from "../ui/Stack.jsx";
import Availability from "./Availability.jsx";
import FloorActions from "./FloorActions.jsx";
import FloorMap from "./FloorMap.jsx";
import Legend from "./Legend.jsx";
import NoTables from "./NoTables.jsx";
import RoomTabs from "./RoomTabs.jsx";
import SeatableTables from "./SeatableTables.jsx";
import TableSheet from "./TableSheet.jsx";
import { useSeating } from "./useSeating.js";

function LiveFloor() {
	const sync = useSync();
	const { isShort } = useLayout();
	const [roomId, setRoomId] = useState(null);
	const { seatParty } = useSeating();

	// In seat mode a table that is in use still opens, so that it can be cleared and then chosen.
	const tapTable = useLatestCallback((table) => {
		const party = partyToSeat(sync.view());
		if (party && isFree(table)) seatParty(party, table);
		else openSheet(<TableSheet tableId={table.id} />);
	});

	return (
		<Stack grow gap="none">
			<RoomTabs
				roomId={roomId}
				onChange={setRoomId}
				describe={(tables) => <Availability tables={tables} />}
				actions={<FloorActions roomId={roomId} />}
				empty={<NoTables />}
			>
				{(room) => (
					<FloorMap room={room} onTapTable={tapTable}>
						<SeatableTables room={room} onActivate={tapTable} />
					</FloorMap>
				)}
			</RoomTabs>
			{!isShort && <Legend />}
		</Stack>
	);
}

export default memo(LiveFloor);
