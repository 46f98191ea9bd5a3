import { useRestaurant } from "../../hooks/useRestaurant.js";
import Button from "../ui/Button.jsx";
import Icon from "../ui/Icon.jsx";
import IconButton from "../ui/IconButton.jsx";
import Notice from "../ui/Notice.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import { useRoomActions } from "./useRoomActions.jsx";

const TIPS = [
	["hand-left-outline", "Tap a table to set its label and seats. Drag it to move it."],
	["resize-outline", "Pull a handle to resize it, or the knob to turn it."],
	["search-outline", "Pinch to zoom. Drag the floor to look around."],
];

export default function RoomPanel({ room, tables, overlapping, onSelectAll }) {
	const { renameRoom, deleteRoom, moveRoom } = useRoomActions();
	const lastOrder = useRestaurant((view) => view.rooms.length - 1);
	const clashes = tables.filter((table) => overlapping.has(table.id)).map((table) => table.label);
	return (
		<>
			<Stack row>
				<Text variant="title" grow role="heading" aria-level={2} numberOfLines={2}>
					{room.name}
				</Text>
				<IconButton icon="create-outline" label="Rename room" onPress={() => renameRoom(room)} />
				<IconButton
					icon="trash-outline"
					tone="red"
					label="Delete room"
					onPress={() => deleteRoom(room)}
				/>
			</Stack>
			{lastOrder > 0 && (
				<Stack row>
					<Button
						grow
						icon="arrow-back"
						label="Tab left"
						aria-label="Move the room's tab left"
						disabled={room.order === 0}
						onPress={() => moveRoom(room, -1)}
					/>
					<Button
						grow
						icon="arrow-forward"
						label="Tab right"
						aria-label="Move the room's tab right"
						disabled={room.order === lastOrder}
						onPress={() => moveRoom(room, 1)}
					/>
				</Stack>
			)}
			{tables.length > 1 && (
				<Button icon="checkmark-done" label="Select all tables" onPress={onSelectAll} />
			)}
			<Notice message={clashes.length > 0 && `These tables overlap: ${clashes.join(", ")}.`} />
			{TIPS.map(([icon, tip]) => (
				<Stack key={icon} row gap="md">
					<Icon name={icon} tone="amber" />
					<Text tone="muted" grow>
						{tip}
					</Text>
				</Stack>
			))}
		</>
	);
}
