import { useNavigation } from "@react-navigation/native";
import { newId } from "../services/ids.js";
import { resetEditor } from "../stores/useEditorStore.js";
import { useSync } from "./useRestaurant.js";

export function useOpenEditor() {
	const navigation = useNavigation();
	const sync = useSync();
	return function openEditor(roomId) {
		if (sync.view().rooms.length === 0)
			sync.dispatch("addRoom", { id: newId(), name: "Dining room" });
		resetEditor(roomId);
		navigation.navigate("Editor");
	};
}
