import { seatCount } from "@porchlight/domain/tables.js";
import { countOf } from "@porchlight/domain/text.js";
import { useEditorStore } from "../../../stores/useEditorStore.js";
import EditorToolbar from "../../editor/EditorToolbar.jsx";
import RoomEditor from "../../editor/RoomEditor.jsx";
import { useRoomActions } from "../../editor/useRoomActions.jsx";
import RoomTabs from "../../floor/RoomTabs.jsx";
import SyncStatus from "../../shell/SyncStatus.jsx";
import Button from "../../ui/Button.jsx";
import EmptyState from "../../ui/EmptyState.jsx";
import Screen from "../../ui/Screen.jsx";
import ToolButton from "../../ui/ToolButton.jsx";

const describeRoom = (tables) =>
	`${countOf(tables.length, "table")} · ${countOf(seatCount(tables), "seat")}`;

export default function EditorScreen({ navigation }) {
	const roomId = useEditorStore((editor) => editor.roomId);
	const showRoom = useEditorStore((editor) => editor.showRoom);
	const { addRoom } = useRoomActions();
	return (
		<Screen>
			<EditorToolbar onDone={navigation.goBack} />
			<SyncStatus />
			<RoomTabs
				roomId={roomId}
				onChange={showRoom}
				describe={describeRoom}
				actions={<ToolButton icon="add" label="Add room" onPress={addRoom} />}
				empty={
					<EmptyState
						icon="grid-outline"
						title="No rooms"
						body="Tables stand in rooms, such as a dining room, a bar or a patio."
					>
						<Button main label="Add room" onPress={addRoom} />
					</EmptyState>
				}
			>
				{(room, isShown) => isShown && <RoomEditor room={room} />}
			</RoomTabs>
		</Screen>
	);
}
