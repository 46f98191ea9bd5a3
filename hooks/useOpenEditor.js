import { useNavigation } from "@react-navigation/native";
import { newId } from "../services/ids.js";
import { resetEditor } from "../stores/useEditorStore.js";
import { hideOutcome } from "../stores/useToastStore.js";
import { useSync } from "./useRestaurant.js";

export function useOpenEditor() {
	const navigation = useNavigation();
	const sync = useSync();
	return function openEditor(roomId) {
		if (sync.view().rooms.length === 0)
			sync.dispatch("addRoom", { id: newId(), name: "Dining room" });
		resetEditor(roomId);
		// Its Undo is not the editor's, and on a phone it would cover the toolbar.
		hideOutcome();
		navigation.navigate("Editor");
	};
}
