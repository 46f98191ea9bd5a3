import { setup } from "@porchlight/domain/inputs.js";
import { useState } from "react";
import { Controller } from "react-hook-form";
import { useAccountActions } from "../../hooks/useAccount.js";
import { useCheckedForm } from "../../hooks/useCheckedForm.js";
import { newId } from "../../services/ids.js";
import { devicePlace } from "../account/places.js";
import ProfileFields from "../account/ProfileFields.jsx";
import Welcome from "../account/Welcome.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Notice from "../ui/Notice.jsx";
import Toggle from "../ui/Toggle.jsx";

const SUGGESTED = { name: "", capacity: 60, defaultQuoteMin: 20, remoteJoinEnabled: true };

export default function SetupScreen({ wayOut }) {
	const { createRestaurant } = useAccountActions();
	// One id for every try, so that trying again after a lost answer makes one restaurant.
	const [id] = useState(newId);
	const form = useCheckedForm(
		setup,
		{ defaultValues: { ...SUGGESTED, ...devicePlace() } },
		(profile) => createRestaurant({ id, ...profile }),
	);
	return (
		<Welcome
			title="Set up your restaurant"
			subtitle="You can change all of this later."
			maxWidth={560}
		>
			<Card>
				<ProfileFields form={form} />
				<Controller
					control={form.control}
					name="remoteJoinEnabled"
					render={({ field }) => (
						<Toggle label="Let guests join online" value={field.value} onChange={field.onChange} />
					)}
				/>
				<Notice message={form.problem} />
				<Button main label="Create restaurant" busy={form.isSubmitting} onPress={form.submit} />
			</Card>
			<Button quiet {...wayOut} />
		</Welcome>
	);
}
