import { fits, isFree } from "@porchlight/domain/tables.js";
import { useSeatMode } from "../../hooks/useSeatMode.js";

/** The words under a room's tab. */
export default function Availability({ tables }) {
	const { party } = useSeatMode();
	return party
		? `${tables.filter((table) => fits(table, party.size)).length} that fit`
		: `${tables.filter(isFree).length} of ${tables.length} open`;
}
