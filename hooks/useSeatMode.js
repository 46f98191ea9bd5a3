import { findById } from "@porchlight/domain/lists.js";
import { isOpen, isSeated } from "@porchlight/domain/parties.js";
import { suggestSeating } from "@porchlight/domain/shifts.js";
import { useEffect } from "react";
import { leaveSeatMode, useSeatModeStore } from "../stores/useSeatModeStore.js";
import { useRestaurant } from "./useRestaurant.js";

/** The `party` that is choosing a table, if any, with the `server` who is next up and their best `table`. */
export function useSeatMode() {
	const { partyId, moving } = useSeatModeStore();
	const mode = useRestaurant((view, now) => {
		const party = partyId && findById(view.parties, partyId);
		if (!party || !(moving ? isSeated : isOpen)(party)) return {};
		const { shift, table } = suggestSeating(view, party.size, now);
		return { party, table, server: findById(view.servers, shift?.serverId) };
	});
	const wasTakenElsewhere = Boolean(partyId) && !mode.party;

	useEffect(() => {
		if (wasTakenElsewhere) leaveSeatMode();
	}, [wasTakenElsewhere]);

	return mode;
}
