import { profile } from "@porchlight/domain/inputs.js";
import { useProfile, useSync } from "../../hooks/useRestaurant.js";
import { useSettingsForm } from "../../hooks/useSettingsForm.js";
import ProfileFields from "../account/ProfileFields.jsx";
import Card from "../ui/Card.jsx";
import SaveBar from "./SaveBar.jsx";

export default function ProfileSection() {
	const { dispatch } = useSync();
	const form = useSettingsForm(profile, useProfile(), (edits) => dispatch("editRestaurant", edits));
	return (
		<Card
			icon="storefront-outline"
			title="Profile"
			subtitle="Guests see the name in texts and on your guest page."
		>
			<ProfileFields form={form} />
			<SaveBar form={form} />
		</Card>
	);
}
