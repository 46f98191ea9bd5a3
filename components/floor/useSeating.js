import { isSeated } from "@porchlight/domain/parties.js";
import { seatingWarnings, tableHolding, warningsForParty } from "@porchlight/domain/tables.js";
import { countOf } from "@porchlight/domain/text.js";
import { MINUTE, shiftTime } from "@porchlight/domain/time.js";
import { useAct } from "../../hooks/useAct.js";
import { useSync } from "../../hooks/useRestaurant.js";
import { leaveSeatMode } from "../../stores/useSeatModeStore.js";
import { closeSheet } from "../../stores/useSheetStore.js";
import { showToast } from "../../stores/useToastStore.js";
import { askToConfirm } from "../ui/ConfirmSheet.jsx";

/** Calls `seat(override)` at once, or after the host has accepted the warnings. */
function despite(warnings, seat) {
	if (warnings.length === 0) return seat(false);
	return askToConfirm({
		title: warnings[0].code === "over_capacity" ? "Over capacity" : "This table is too small",
		body: warnings.map((warning) => warning.message).join(" "),
		confirmLabel: "Seat anyway",
		onConfirm: () => seat(true),
	});
}

export function useSeating() {
	const sync = useSync();
	const act = useAct();
	const undoBy = (name, args) => ({ label: "Undo", onPress: () => act(name, args) });

	function seatParty(party, table) {
		const view = sync.view();
		const partyId = party.id;
		const from = tableHolding(view, partyId);
		const [name, verb, undo] = isSeated(party)
			? [
					"moveParty",
					"moved to",
					from && undoBy("moveParty", { partyId, tableId: from.id, override: true }),
				]
			: ["seatParty", "seated at", undoBy("restoreParty", { partyId })];
		despite(warningsForParty(view, table, party), (override) => {
			if (!act(name, { partyId, tableId: table.id, override })) return;
			leaveSeatMode();
			showToast({ title: `${party.name} ${verb} ${table.label}`, action: undo });
		});
	}

	function seatWalkIns(table, guestCount, minutesAgo) {
		const tableId = table.id;
		const seatedAt = shiftTime(sync.now(), -minutesAgo * MINUTE);
		closeSheet();
		despite(seatingWarnings(sync.view(), table, guestCount), (override) => {
			const id = act("setTableState", { tableId, state: "seated", guestCount, seatedAt, override });
			const action = undoBy("setTableState", { tableId, state: "open", undoes: id });
			if (id)
				showToast({ title: `${countOf(guestCount, "guest")} seated at ${table.label}`, action });
		});
	}

	return { seatParty, seatWalkIns };
}
