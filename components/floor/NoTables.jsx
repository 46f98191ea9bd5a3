import { useOpenEditor } from "../../hooks/useOpenEditor.js";
import { useIsManager } from "../../hooks/useRestaurant.js";
import Button from "../ui/Button.jsx";
import EmptyState from "../ui/EmptyState.jsx";

export const WHY_DRAW = {
	manager:
		"Draw your tables once, and parties are seated with a tap on the map. It takes about five minutes.",
	host: "Parties are seated on the floor map. Ask a manager to draw the tables.",
};

export default function NoTables({ room }) {
	const isManager = useIsManager();
	const openEditor = useOpenEditor();
	return (
		<EmptyState
			icon="grid-outline"
			title={room ? `No tables in ${room.name}` : "No tables yet"}
			body={WHY_DRAW[isManager ? "manager" : "host"]}
		>
			{isManager && (
				<Button
					tone="amber"
					icon="pencil"
					label="Draw your floor"
					onPress={() => openEditor(room?.id)}
				/>
			)}
		</EmptyState>
	);
}
