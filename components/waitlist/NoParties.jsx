import { useLayout } from "../../hooks/useLayout.js";
import { useOpenEditor } from "../../hooks/useOpenEditor.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import Button from "../ui/Button.jsx";
import EmptyState from "../ui/EmptyState.jsx";

export default function NoParties({ list, search }) {
	const { isPhone } = useLayout();
	const openEditor = useOpenEditor();
	const shouldDraw = useRestaurant(({ role, tables }) => role === "manager" && tables.length === 0);
	if (search)
		return (
			<EmptyState
				icon="search"
				title="No match"
				body={`No name or phone here matches “${search}”.`}
			/>
		);
	if (list === "done") {
		return (
			<EmptyState
				icon="checkmark-done"
				title="No one yet"
				body="Parties stay here for 12 hours after they're seated or leave."
			/>
		);
	}
	return (
		<EmptyState
			icon="people-outline"
			title="No one waiting"
			body="Add a party as it walks in, and text it when its table is ready."
		>
			{/* A tablet has this on the empty map beside the list. */}
			{isPhone && shouldDraw && (
				<Button tone="amber" icon="pencil" label="Draw your floor" onPress={openEditor} />
			)}
		</EmptyState>
	);
}
