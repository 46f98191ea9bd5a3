import { licenseKey } from "@porchlight/domain/inputs.js";
import { useCheckedForm } from "../../hooks/useCheckedForm.js";
import { closeSheet, openSheet } from "../../stores/useSheetStore.js";
import FormSheet from "../ui/FormSheet.jsx";
import Text from "../ui/Text.jsx";
import TextField from "../ui/TextField.jsx";

/** Production Billing's way to obtain a key. */
export const askForLicenseKey = (purchase) =>
	new Promise((resolve) =>
		openSheet(<LicenseKeySheet {...purchase} onRedeemed={resolve} />, resolve),
	);

export default function LicenseKeySheet({ salesContact, redeem, onRedeemed }) {
	const form = useCheckedForm(licenseKey, { defaultValues: { key: "" } }, async ({ key }) => {
		onRedeemed(await redeem(key));
		closeSheet();
	});
	return (
		<FormSheet form={form} title="Upgrade to Unlimited" submitLabel="Activate">
			<Text variant="input" selectable>
				Get a license key from {salesContact}, then enter it here.
			</Text>
			<TextField
				form={form}
				name="key"
				label="License key"
				placeholder="XXXXX-XXXXX-XXXXX-XXXXX"
				autoCapitalize="characters"
				autoFocus
			/>
		</FormSheet>
	);
}
