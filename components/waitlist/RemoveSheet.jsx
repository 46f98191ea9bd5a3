import { usePartyActions } from "../../hooks/usePartyActions.js";
import { closeSheet } from "../../stores/useSheetStore.js";
import LinkRow from "../ui/LinkRow.jsx";
import Sheet from "../ui/Sheet.jsx";

export default function RemoveSheet({ party }) {
	const { remove } = usePartyActions(party);

	const removeAs = (status) => () => {
		closeSheet();
		remove(status);
	};

	return (
		<Sheet title={`Remove ${party.name}`}>
			<LinkRow
				icon="exit-outline"
				title="Cancelled"
				subtitle="They told you they're leaving."
				onPress={removeAs("cancelled")}
			/>
			<LinkRow
				icon="eye-off-outline"
				title="No-show"
				subtitle="They didn't come when called."
				onPress={removeAs("noshow")}
			/>
		</Sheet>
	);
}
