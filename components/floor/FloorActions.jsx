import { memo } from "react";
import { useOpenEditor } from "../../hooks/useOpenEditor.js";
import { useIsManager } from "../../hooks/useRestaurant.js";
import { useShowsSections } from "../../hooks/useSections.js";
import { setPreferences } from "../../stores/usePreferencesStore.js";
import ToolButton from "../ui/ToolButton.jsx";

function FloorActions({ roomId }) {
	const showSections = useShowsSections();
	const isManager = useIsManager();
	const openEditor = useOpenEditor();
	return (
		<>
			<ToolButton
				icon="color-palette-outline"
				label="Sections"
				on={showSections}
				onPress={() => setPreferences({ showSections: !showSections })}
			/>
			{isManager && (
				<ToolButton icon="pencil" label="Edit map" onPress={() => openEditor(roomId)} />
			)}
		</>
	);
}

export default memo(FloorActions);
