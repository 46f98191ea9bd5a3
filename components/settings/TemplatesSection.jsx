import { templates } from "@porchlight/domain/inputs.js";
import { useProfile, useSync } from "../../hooks/useRestaurant.js";
import { useSettingsForm } from "../../hooks/useSettingsForm.js";
import SaveBar from "./SaveBar.jsx";
import TemplateCard from "./TemplateCard.jsx";

export default function TemplatesSection() {
	const { dispatch } = useSync();
	const form = useSettingsForm(templates, useProfile().templates, (edits) =>
		dispatch("editRestaurant", { templates: edits }),
	);
	return (
		<>
			<TemplateCard
				form={form}
				name="added"
				icon="list-outline"
				title="On the list"
				subtitle="Sent when a party is added with a phone."
			/>
			<TemplateCard
				form={form}
				name="ready"
				icon="notifications-outline"
				title="Table ready"
				subtitle="Sent when you tap Notify."
			/>
			<SaveBar form={form} />
		</>
	);
}
