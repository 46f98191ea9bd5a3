import { LIMITS } from "@porchlight/domain/limits.js";
import { isAtLimit } from "@porchlight/domain/usage.js";
import { useIsManager, useRestaurant } from "../../hooks/useRestaurant.js";
import { usePartiesOverLimit, useSubscriptionActions } from "../../hooks/useSubscription.js";
import { closeSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import Field from "../ui/Field.jsx";
import Notice from "../ui/Notice.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";

export default function UpgradeSheet() {
	const isManager = useIsManager();
	const atLimit = useRestaurant(isAtLimit);
	const waiting = usePartiesOverLimit();
	const { upgrade, addWaitingParties } = useSubscriptionActions();
	return (
		<Sheet
			title={atLimit ? "Upgrade to add more parties" : "The limit has been lifted"}
			footer={
				<>
					<Button quiet label="Not now" onPress={closeSheet} />
					{!atLimit && <Button main label="Add to list" onPress={addWaitingParties} />}
					{atLimit && isManager && (
						<Button main label="Upgrade" busy={upgrade.isPending} onPress={upgrade.mutate} />
					)}
				</>
			}
		>
			{atLimit && (
				<Text variant="input">
					This month’s {LIMITS.starterPartiesPerMonth} free parties are used. You can still text and
					seat everyone on the list.
					{!isManager && " Ask a manager to upgrade."}
				</Text>
			)}
			<Field label="Kept for when you can add it">
				{waiting.map((entry) => (
					<Notice key={entry.id} tone="amber" message={entry.summary} />
				))}
			</Field>
		</Sheet>
	);
}
