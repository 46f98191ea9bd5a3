import { useSessionStore } from "../stores/useSessionStore.js";

/**
 * Billing on license keys. Each call resolves to `{ tier, subscriptionExpiresAt, salesContact }`.
 * `obtainKey` gets the status and a `redeem(key)`, and resolves to nothing if the manager gives up.
 */
export function createBilling(api, obtainKey) {
	const path = () => `/restaurants/${useSessionStore.getState().restaurantId}/subscription`;
	const getStatus = () => api.get(path());
	const redeem = (key) => api.post(path(), { key });
	return {
		getStatus,
		purchase: async () => obtainKey({ ...(await getStatus()), redeem }),
		restore: () => api.post(`${path()}/restore`),
	};
}
