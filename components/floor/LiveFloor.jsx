import { fits, isFree } from "@porchlight/domain/tables.js";
import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { useSeatMode } from "../../hooks/useSeatMode.js";
import { useSections } from "../../hooks/useSections.js";
import { usePreferencesStore } from "../../stores/usePreferencesStore.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Stack from "../ui/Stack.jsx";
import FloorActions from "./FloorActions.jsx";
import FloorMap from "./FloorMap.jsx";
import Legend from "./Legend.jsx";
import LiveTable from "./LiveTable.jsx";
import NoTables from "./NoTables.jsx";
import RoomTabs from "./RoomTabs.jsx";
import TableSheet from "./TableSheet.jsx";
import { useSeating } from "./useSeating.js";

const namesOfSeated = ({ parties }) =>
	Object.fromEntries(parties.filter((party) => party.tableId).map(({ id, name }) => [id, name]));

export default function LiveFloor({ onSeated }) {
	const [roomId, setRoomId] = useState(null);
	const { party, table: suggestion } = useSeatMode();
	const { seatParty } = useSeating();
	const sections = useSections();
	const showSections = usePreferencesStore((preferences) => preferences.showSections);
	const partyNames = useRestaurant(namesOfSeated);

	// In seat mode a table that is in use still opens, so that it can be cleared and then chosen.
	const tapTable = useLatestCallback((table) =>
		party && isFree(table)
			? seatParty(party, table, onSeated)
			: openSheet(<TableSheet tableId={table.id} />),
	);

	const describeRoom = (tables) =>
		party
			? `${tables.filter((table) => fits(table, party.size)).length} that fit`
			: `${tables.filter(isFree).length} of ${tables.length} open`;

	const drawTable = (table) => (
		<LiveTable
			key={table.id}
			table={table}
			partyName={partyNames[table.currentPartyId]}
			server={showSections || table === suggestion ? sections.get(table.id) : undefined}
			suggested={table === suggestion}
			emphasis={party && (fits(table, party.size) ? "forward" : "dimmed")}
			forwardBecause="fits the party"
			onActivate={tapTable}
		/>
	);

	return (
		<Stack grow gap="none">
			<RoomTabs
				roomId={roomId}
				onChange={setRoomId}
				describe={describeRoom}
				actions={<FloorActions roomId={roomId} />}
				empty={<NoTables />}
			>
				{(room) => <FloorMap room={room} drawTable={drawTable} onTapTable={tapTable} />}
			</RoomTabs>
			<Legend showSections={showSections} />
		</Stack>
	);
}
