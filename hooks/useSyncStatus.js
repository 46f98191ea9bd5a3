import { useIsFetching } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { snapshotKey } from "../services/sync/serverCopy.js";
import { isQueued, needsAttention } from "../services/sync/writeQueue.js";
import { unlessRefused } from "./useAct.js";
import { useSync, useSyncState } from "./useRestaurant.js";

const SLOW_AFTER_MS = 700;

export const useIsOnline = () => useSyncState(({ online }) => online);

export const useUnsentCount = () => useSyncState(({ entries }) => entries.filter(isQueued).length);

/** The actions that were refused, or that met a conflict, until someone retries or dismisses them. */
export const useSetAside = () => useSyncState(({ entries }) => entries.filter(needsAttention));

export function useRetry() {
	const sync = useSync();
	return (id) => unlessRefused(() => sync.retry(id));
}

/** True once the server has kept us waiting for long enough to be worth a spinner. */
export function useIsSlow() {
	const fetching = useIsFetching({ queryKey: snapshotKey(useSync().restaurantId) });
	const busy = fetching + useUnsentCount() > 0;
	const [slow, setSlow] = useState(false);

	useEffect(() => {
		if (!busy) return undefined;
		const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
		return () => {
			clearTimeout(timer);
			setSlow(false);
		};
	}, [busy]);

	return slow;
}
