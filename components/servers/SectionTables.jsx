import { sectionOf } from "@porchlight/domain/shifts.js";
import { useRoomTables } from "../../hooks/useRestaurant.js";
import Emphasis from "../floor/Emphasis.jsx";
import LiveTables from "../floor/LiveTables.jsx";

/** A room's tables by server, with those of `shift` ringed. */
export default function SectionTables({ room, shift, onActivate }) {
	const tables = useRoomTables(room);
	return (
		<>
			<LiveTables tables={tables} showSections onActivate={onActivate} />
			{shift && <Emphasis forward={sectionOf({ tables }, shift)} />}
		</>
	);
}
