import { reasonToKeep } from "@porchlight/domain/rules/layout.js";
import { tablesInRoom } from "@porchlight/domain/tables.js";
import { countOf } from "@porchlight/domain/text.js";
import { useAct } from "../../hooks/useAct.js";
import { useSync } from "../../hooks/useRestaurant.js";
import { newId } from "../../services/ids.js";
import { useEditorStore } from "../../stores/useEditorStore.js";
import { openSheet } from "../../stores/useSheetStore.js";
import { showToast } from "../../stores/useToastStore.js";
import { askToConfirm } from "../ui/ConfirmSheet.jsx";
import NameSheet from "../ui/NameSheet.jsx";

export function useRoomActions() {
	const sync = useSync();
	const act = useAct();

	function addRoom() {
		const id = newId();
		function create(name) {
			sync.dispatch("addRoom", { id, name });
			useEditorStore.getState().showRoom(id);
		}
		openSheet(
			<NameSheet
				title="New room"
				placeholder="Patio, Bar, Upstairs…"
				submitLabel="Add room"
				onSave={create}
			/>,
		);
	}

	function renameRoom(room) {
		const rename = (name) => sync.dispatch("editRoom", { roomId: room.id, name });
		openSheet(
			<NameSheet title="Rename room" name={room.name} submitLabel="Save" onSave={rename} />,
		);
	}

	function deleteRoom(room) {
		const tables = tablesInRoom(sync.view(), room.id);
		const reason = reasonToKeep(tables);
		if (reason)
			return showToast({ tone: "red", title: `${room.name} can't be deleted yet`, body: reason });
		return askToConfirm({
			title: `Delete ${room.name}?`,
			body: tables.length
				? `This also deletes its ${countOf(tables.length, "table")}, and can't be undone. Your history stays.`
				: "It has no tables.",
			confirmLabel: "Delete room",
			destructive: true,
			onConfirm: () => act("deleteRoom", { roomId: room.id }),
		});
	}

	function moveRoom(room, places) {
		// It may be showing only because it is the first.
		useEditorStore.getState().showRoom(room.id);
		act("editRoom", { roomId: room.id, order: room.order + places });
	}

	return { addRoom, renameRoom, deleteRoom, moveRoom };
}
