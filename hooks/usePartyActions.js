import { canText } from "@porchlight/domain/parties.js";
import { msBetween } from "@porchlight/domain/time.js";
import { showToast } from "../stores/useToastStore.js";
import { useAct } from "./useAct.js";
import { useSync } from "./useRestaurant.js";

const DOUBLE_TAP_MS = 800;

export function usePartyActions(party) {
	const act = useAct();
	const sync = useSync();
	const { id: partyId, name } = party;

	function notify() {
		const isDoubleTap =
			party.notifiedAt && Math.abs(msBetween(party.notifiedAt, sync.now())) < DOUBLE_TAP_MS;
		if (isDoubleTap || !act("notifyParty", { partyId })) return;
		const call = (body) => showToast({ tone: "amber", title: `Call out for ${name}`, body });
		if (!canText(party)) call("This party can't be texted.");
		else if (!sync.store.getState().online) call("The text waits for a connection.");
	}

	function restore() {
		if (act("restoreParty", { partyId })) showToast({ title: `${name} is back on the list` });
	}

	function remove(status) {
		const title = status === "noshow" ? `${name} marked as a no-show` : `${name} removed`;
		if (act("removeParty", { partyId, status }))
			showToast({ title, action: { label: "Undo", onPress: restore } });
	}

	return { notify, restore, remove, markRead: () => act("readMessages", { partyId }) };
}
