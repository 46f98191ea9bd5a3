import { fits } from "@porchlight/domain/tables.js";
import { useRoomTables } from "../../hooks/useRestaurant.js";
import { useSeatMode } from "../../hooks/useSeatMode.js";
import { useShowsSections } from "../../hooks/useSections.js";
import Emphasis from "./Emphasis.jsx";
import LiveTables from "./LiveTables.jsx";

/** The live tables. In seat mode those that fit the party come forward, and the rest are dimmed. */
export default function SeatableTables({ room, onActivate }) {
	const tables = useRoomTables(room);
	const { party, table: suggested } = useSeatMode();
	const showSections = useShowsSections();
	return (
		<>
			<LiveTables
				tables={tables}
				showSections={showSections}
				suggested={suggested}
				onActivate={onActivate}
			/>
			{party && (
				<Emphasis
					tone="blue"
					forward={tables.filter((table) => fits(table, party.size))}
					dimmed={tables.filter((table) => !fits(table, party.size))}
				/>
			)}
		</>
	);
}
