import { pick } from "@porchlight/domain/lists.js";
import FormSheet from "../ui/FormSheet.jsx";
import PartyFields from "./PartyFields.jsx";
import { usePartyForm } from "./usePartyForm.jsx";

// These keep their identity, so the fields are not drawn again each time the form's status changes.
const FOR_FIELDS = ["control", "setFocus", "submit", "setSize", "keepQuote"];

export default function PartySheet({ party, onAdded }) {
	const form = usePartyForm(party, onAdded);
	return (
		<FormSheet
			form={form}
			title={party ? `Edit ${party.name}` : "Add party"}
			submitLabel={party ? "Save" : "Add to list"}
		>
			<PartyFields party={party} {...pick(form, FOR_FIELDS)} />
		</FormSheet>
	);
}
