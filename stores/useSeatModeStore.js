import { findById } from "@porchlight/domain/lists.js";
import { isOpen, isSeated } from "@porchlight/domain/parties.js";
import { create } from "zustand";

export const useSeatModeStore = create(() => ({ partyId: null, moving: false }));

export const enterSeatMode = (party) =>
	useSeatModeStore.setState({ partyId: party.id, moving: isSeated(party) });

export const leaveSeatMode = () => useSeatModeStore.setState({ partyId: null });

export const onLeavingSeatMode = (listener) =>
	useSeatModeStore.subscribe(({ partyId }, before) => before.partyId && !partyId && listener());

/** The party that seat mode is about, for as long as it still needs a table. */
export function partyToSeat({ parties }, { partyId, moving } = useSeatModeStore.getState()) {
	const party = partyId && findById(parties, partyId);
	return party && (moving ? isSeated : isOpen)(party) ? party : undefined;
}

export function leaveSeatModeIfOvertaken({ view }) {
	if (useSeatModeStore.getState().partyId && !partyToSeat(view)) leaveSeatMode();
}
