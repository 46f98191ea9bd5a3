import { LIMITS } from "@porchlight/domain/limits.js";
import { inZone } from "@porchlight/domain/time.js";
import { currentUsage, usageLevel } from "@porchlight/domain/usage.js";
import { LEVEL_TONES } from "../../constants/statuses.js";
import { useProfile, useRestaurant } from "../../hooks/useRestaurant.js";
import { useSubscription, useSubscriptionActions } from "../../hooks/useSubscription.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Loaded from "../ui/Loaded.jsx";
import Meter from "../ui/Meter.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

export default function SubscriptionSection() {
	const { timeZone } = useProfile();
	const usage = useRestaurant(currentUsage);
	const subscription = useSubscription();
	const { upgrade, restore } = useSubscriptionActions();
	const dateOf = (time) => inZone(time, timeZone).format("LL");
	const isStarter = usage.limit !== null;
	return (
		<>
			<Card
				icon={isStarter ? "leaf-outline" : "infinite"}
				title={isStarter ? "Starter" : "Unlimited"}
				subtitle={
					isStarter
						? `Free, with every feature, for ${LIMITS.starterPartiesPerMonth} parties a month.`
						: `No limit on parties until ${dateOf(usage.unlimitedUntil)}.`
				}
			>
				<Text variant="figure">
					{isStarter ? `${usage.partiesAdded} of ${usage.limit}` : usage.partiesAdded} parties this
					month
				</Text>
				{isStarter && (
					<Meter
						share={usage.partiesAdded / usage.limit}
						tone={LEVEL_TONES[usageLevel(usage)]}
						thickness={8}
					/>
				)}
			</Card>
			<Card
				icon="key-outline"
				title="This device's license"
				subtitle="One licensed device lifts the limit for the whole restaurant."
			>
				<Loaded query={subscription} what="the license" heights={[24, 50]}>
					{({ tier, subscriptionExpiresAt }) => (
						<>
							<Text>
								{subscriptionExpiresAt
									? `${tier === "unlimited" ? "It runs until" : "It expired on"} ${dateOf(subscriptionExpiresAt)}.`
									: "This device has no license. If it replaces one that had, restore that license here."}
							</Text>
							<Stack row>
								{tier === "starter" && (
									<Button grow label="Restore" busy={restore.isPending} onPress={restore.mutate} />
								)}
								<Button
									grow
									main
									label={tier === "starter" ? "Upgrade" : "Extend"}
									busy={upgrade.isPending}
									onPress={upgrade.mutate}
								/>
							</Stack>
						</>
					)}
				</Loaded>
			</Card>
		</>
	);
}
