import { applyChanges } from "@porchlight/domain/snapshot.js";
import { QueryObserver } from "@tanstack/react-query";

export const snapshotKey = (restaurantId) => [restaurantId, "snapshot"];

/** The server's last snapshot, held in React Query and moved on by the changes that it hears of. */
export function createServerCopy({ queryClient, restaurantId, fetchSnapshot, timing, onChange }) {
	const queryKey = snapshotKey(restaurantId);
	// Changes by revision. They are kept through a fetch, whose answer may be older than they are.
	const heard = new Map();
	let snapshot;
	let nextFetch;
	let gapCheck;
	let closed = false;

	function caughtUp(from) {
		let next = from;
		while (heard.get(next?.revision + 1)) {
			next = { ...applyChanges(next, heard.get(next.revision + 1)), revision: next.revision + 1 };
		}
		return next;
	}

	const observer = new QueryObserver(queryClient, {
		queryKey,
		queryFn: async ({ signal }) => caughtUp(await fetchSnapshot(signal)),
		enabled: false,
		retry: false,
		networkMode: "always",
		structuralSharing: false,
	});

	const unsubscribe = observer.subscribe(({ data }) => {
		if (data === snapshot) return;
		const before = snapshot;
		snapshot = data;
		onChange(snapshot, before);
	});

	const set = (data) => queryClient.setQueryData(queryKey, data);

	function fetchIfBehind() {
		gapCheck = undefined;
		if (observer.getCurrentResult().isFetching) return;
		set(caughtUp(snapshot));
		const isBehind = [...heard.keys()].some((revision) => revision > (snapshot?.revision ?? 0));
		heard.clear();
		if (isBehind) refresh();
	}

	async function refresh() {
		if (closed) return;
		const { isError } = await observer.refetch();
		if (closed) return;
		clearTimeout(nextFetch);
		nextFetch = setTimeout(refresh, isError ? timing.longestRetry : timing.refetch);
		fetchIfBehind();
	}

	/** `changes` is missing from the answer to a repeated write, which only tells its revision. */
	function hear({ revision, changes }) {
		heard.set(revision, changes ?? heard.get(revision));
		set(caughtUp(snapshot));
		// A missing revision is usually just behind, on the other channel.
		gapCheck ??= setTimeout(fetchIfBehind, timing.gapGrace);
	}

	function close() {
		closed = true;
		clearTimeout(nextFetch);
		clearTimeout(gapCheck);
		unsubscribe();
		queryClient.removeQueries({ queryKey });
	}

	return { current: () => snapshot, set, refresh, hear, close };
}
