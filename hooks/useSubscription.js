import { currentUsage, usageLevel } from "@porchlight/domain/usage.js";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { closeSheet } from "../stores/useSheetStore.js";
import { showError, showToast } from "../stores/useToastStore.js";
import { unlessRefused } from "./useAct.js";
import { useRestaurant, useSync, useSyncState } from "./useRestaurant.js";
import { useServices } from "./useServices.js";

const keyFor = ({ restaurantId }) => [restaurantId, "subscription"];
const overLimit = ({ entries }) =>
	entries.filter((entry) => entry.refusal?.code === "monthly_limit");

/** This device's own tier and expiry. */
export function useSubscription() {
	const { billing } = useServices();
	return useQuery({ queryKey: keyFor(useSync()), queryFn: billing.getStatus });
}

export const useIsAtLimit = () =>
	useRestaurant((view, now) => usageLevel(currentUsage(view, now)) === "full");

/** The parties that the monthly limit turned away, which wait to be added. */
export const usePartiesOverLimit = () => useSyncState(overLimit);

export function useSubscriptionActions() {
	const { billing } = useServices();
	const sync = useSync();
	const queryClient = useQueryClient();

	function addWaitingParties() {
		closeSheet();
		for (const { id } of overLimit(sync.store.getState())) unlessRefused(() => sync.retry(id));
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
