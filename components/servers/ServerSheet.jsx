import { useAct } from "../../hooks/useAct.js";
import { useSync } from "../../hooks/useRestaurant.js";
import { newId } from "../../services/ids.js";
import Button from "../ui/Button.jsx";
import { askToConfirm } from "../ui/ConfirmSheet.jsx";
import NameSheet from "../ui/NameSheet.jsx";

export default function ServerSheet({ server }) {
	const { dispatch } = useSync();
	const act = useAct();
	if (!server)
		return (
			<NameSheet
				title="New server"
				submitLabel="Add server"
				onSave={(name) => dispatch("addServer", { id: newId(), name })}
			/>
		);

	const serverId = server.id;
	const retire = () =>
		askToConfirm({
			title: `Retire ${server.name}?`,
			body: "Any running shift ends, and they leave this list. Their guests stay in Analytics.",
			confirmLabel: "Retire",
			destructive: true,
			onConfirm: () => act("editServer", { serverId, active: false }),
		});

	return (
		<NameSheet
			title={server.name}
			name={server.name}
			submitLabel="Save"
			onSave={(name) => dispatch("editServer", { serverId, name })}
		>
			<Button tone="red" icon="person-remove-outline" label="Retire this server" onPress={retire} />
		</NameSheet>
	);
}
