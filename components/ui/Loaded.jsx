import Button from "./Button.jsx";
import EmptyState from "./EmptyState.jsx";
import Skeleton from "./Skeleton.jsx";

/** Shows `children(data)` once a query has data, and its loading or failed state until then. */
export default function Loaded({ query, what, heights, children }) {
	if (query.data) return children(query.data);
	if (!query.isError) return <Skeleton heights={heights} />;
	return (
		<EmptyState
			icon="cloud-offline-outline"
			title={`Couldn't load ${what}`}
			body={query.error.message}
		>
			<Button label="Try again" icon="refresh" onPress={query.refetch} />
		</EmptyState>
	);
}
