import { MINUTE, shiftTime } from "@porchlight/domain/time.js";
import { occurredAt } from "./staff.js";

/** Puts a finished visit into a restaurant's history, the way a tablet that was offline would. */
export async function recordVisit(staff, { tableId, addedAt, wait, fate = "seated" }) {
	const party = await staff.addParty("Guest", {}, occurredAt(addedAt));
	const whenClosed = occurredAt(shiftTime(addedAt, wait * MINUTE));
	if (fate === "seated") await staff.seat(party, tableId, whenClosed);
	else await staff.post(`/parties/${party}/remove`, { status: fate }, whenClosed);
	return party;
}
