import { useSync } from "./useRestaurant.js";
import { useServices } from "./useServices.js";
import { setPreferences } from "../stores/usePreferencesStore.js";

export function useDeviceActions() {
	const { api, push } = useServices();
	const { restaurantId } = useSync();
	// The device acts on its own record. The server's is a copy, and not worth holding the host up for.
	const tellServer = (fields) =>
		api.patch(`/restaurants/${restaurantId}/device`, fields).catch(() => {});

	return {
		finishTraining() {
			setPreferences({ trainingDone: true });
			tellServer({ trainingDone: true });
		},

		/** Asks for permission to notify, and says whether it was given. */
		async turnOnNotifications() {
			const pushToken = await push.register();
			tellServer({ pushToken });
			return Boolean(pushToken);
		},
	};
}
