import { Refusal } from "@porchlight/domain/refusal.js";
import { selectionAsync } from "expo-haptics";
import { useCallback } from "react";
import { showError } from "../stores/useToastStore.js";
import { useSync } from "./useRestaurant.js";

/** Gives what `attempt` returns or, if a rule refuses it, shows why and gives undefined. */
export function unlessRefused(attempt, explain = showError) {
	try {
		const result = attempt();
		selectionAsync();
		return result;
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		explain(error);
		return undefined;
	}
}

/** Gives `act(name, args, explain?)`, which returns the action's id unless it was refused. */
export function useAct() {
	const sync = useSync();
	return useCallback(
		(name, args, explain) => unlessRefused(() => sync.dispatch(name, args), explain),
		[sync],
	);
}
