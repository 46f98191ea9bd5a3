import { useSetAside } from "../../hooks/useSyncStatus.js";
import EmptyState from "../ui/EmptyState.jsx";
import Sheet from "../ui/Sheet.jsx";
import AttentionItem from "./AttentionItem.jsx";

export default function AttentionSheet() {
	const entries = useSetAside();
	return (
		<Sheet title="Changes to review" subtitle="These didn't go as they looked on this device.">
			{entries.map((entry) => (
				<AttentionItem key={entry.id} entry={entry} />
			))}
			{entries.length === 0 && <EmptyState icon="checkmark-done" title="All settled" />}
		</Sheet>
	);
}
