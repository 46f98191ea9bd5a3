import { findById } from "@porchlight/domain/lists.js";
import { suggestSeating } from "@porchlight/domain/shifts.js";
import { partyToSeat } from "../stores/useSeatModeStore.js";
import { useRestaurant } from "./useRestaurant.js";
import { useShownStore } from "./useShownStore.js";

/** The `party` that is choosing a table, if any, with the `server` who is next up and their best `table`. */
export function useSeatMode() {
	const mode = useShownStore("seatMode");
	return useRestaurant((view, now) => {
		const party = partyToSeat(view, mode);
		if (!party) return {};
		const { shift, table } = suggestSeating(view, party.size, now);
		return { party, table, server: findById(view.servers, shift?.serverId) };
	});
}

export const useIsBeingSeated = (party) =>
	useShownStore("seatMode", ({ partyId }) => partyId === party.id);

export const useIsSeating = () => useShownStore("seatMode", ({ partyId }) => Boolean(partyId));
