import { useSync, useSyncState } from "../../hooks/useRestaurant.js";
import { useSessionStore } from "../../stores/useSessionStore.js";
import Button from "../ui/Button.jsx";
import EmptyState from "../ui/EmptyState.jsx";
import Page from "../ui/Page.jsx";
import Screen from "../ui/Screen.jsx";
import Skeleton from "../ui/Skeleton.jsx";
import StorageProblem from "./StorageProblem.jsx";

/** Holds its children back until there is a snapshot for them to read. */
export default function FirstLoad({ children }) {
	const sync = useSync();
	const { cameFrom, enter } = useSessionStore();
	const [hasView, online, storageProblem] = useSyncState((state) => [
		Boolean(state.view),
		state.online,
		state.storageProblem,
	]);
	if (hasView) return children;
	if (storageProblem === "read") return <StorageProblem onRetry={sync.open} />;
	return (
		<Screen>
			{online ? (
				<Page maxWidth="100%">
					<Skeleton heights={[56, 120, 120, 120]} />
				</Page>
			) : (
				<EmptyState
					icon="cloud-offline-outline"
					title="Can't reach Porchlight"
					body="This device needs a connection the first time it opens a restaurant. After that it works offline too."
				>
					<Button main label="Try again" onPress={sync.refresh} />
					<Button quiet label="Back" onPress={() => enter(cameFrom)} />
				</EmptyState>
			)}
		</Screen>
	);
}
