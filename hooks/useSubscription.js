import { HOUR, msBetween } from "@porchlight/domain/time.js";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { closeSheet } from "../stores/useSheetStore.js";
import { showError, showToast } from "../stores/useToastStore.js";
import { useSync, useSyncState } from "./useRestaurant.js";
import { useServices } from "./useServices.js";
import { useRetry } from "./useSyncStatus.js";

const keyFor = ({ restaurantId }) => [restaurantId, "subscription"];

// Guests who were turned away longer ago have gone elsewhere. They stay among the changes to review.
const overLimit = ({ entries, now }) =>
	entries.filter(
		({ refusal, at }) => refusal?.code === "monthly_limit" && msBetween(at, now) < HOUR,
	);

/** This device's own tier and expiry. */
export function useSubscription() {
	const { billing } = useServices();
	return useQuery({ queryKey: keyFor(useSync()), queryFn: billing.getStatus });
}

/** The parties that the monthly limit turned away, which wait to be added. */
export const usePartiesOverLimit = () => useSyncState(overLimit);

export function useSubscriptionActions() {
	const { billing } = useServices();
	const sync = useSync();
	const retry = useRetry();
	const queryClient = useQueryClient();

	function addWaitingParties() {
		closeSheet();
		for (const { id } of overLimit(sync.store.getState())) retry(id);
	}

	async function onSuccess(status) {
		if (!status) return;
		queryClient.setQueryData(keyFor(sync), status);
		await sync.refresh();
		showToast({ title: "You're on Unlimited" });
		addWaitingParties();
	}

	return {
		addWaitingParties,
		upgrade: useMutation({ mutationFn: () => billing.purchase(), onSuccess, onError: showError }),
		restore: useMutation({ mutationFn: () => billing.restore(), onSuccess, onError: showError }),
	};
}
