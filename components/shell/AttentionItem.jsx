import { useClock } from "../../hooks/useClock.js";
import { useSync, useSyncState } from "../../hooks/useRestaurant.js";
import { useRetry } from "../../hooks/useSyncStatus.js";
import { openSheet } from "../../stores/useSheetStore.js";
import UpgradeSheet from "../settings/UpgradeSheet.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Fact from "../ui/Fact.jsx";
import Notice from "../ui/Notice.jsx";
import Stack from "../ui/Stack.jsx";

export default function AttentionItem({ entry: { id, name, summary, at, refusal, notice } }) {
	const sync = useSync();
	const retry = useRetry();
	const clock = useClock();
	const held = useSyncState(({ entries }) => entries.filter((other) => other.heldBy === id));
	return (
		<Card title={summary} subtitle={`${refusal ? "Not saved" : "Saved"} · ${clock(at)}`}>
			<Notice tone={refusal ? "red" : "amber"} message={refusal?.message ?? notice} />
			{held.map((other) => (
				<Fact key={other.id} icon="return-down-forward">
					Then: {other.summary}
				</Fact>
			))}
			<Stack row>
				<Button grow label="Dismiss" onPress={() => sync.dismiss(id)} />
				{refusal?.code === "monthly_limit" && (
					<Button grow label="Upgrade" onPress={() => openSheet(<UpgradeSheet />)} />
				)}
				{refusal && name && <Button grow tone="amber" label="Retry" onPress={() => retry(id)} />}
			</Stack>
		</Card>
	);
}
