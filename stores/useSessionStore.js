import { persistedStore } from "./persisted.js";

export const useSessionStore = persistedStore("session", (set) => ({
	token: null,
	email: null,
	deviceId: null,
	restaurantId: null,
	// The restaurant to go back to, if the one that was switched to cannot be opened.
	cameFrom: null,

	// Someone else's sign-in must not open the last person's restaurant before the server has agreed.
	begin: (session) =>
		set((last) => ({
			...session,
			restaurantId: last.email === session.email ? last.restaurantId : null,
		})),
	enter: (restaurantId) =>
		set((last) => ({ restaurantId, cameFrom: restaurantId && last.restaurantId })),
	expire: () => set({ token: null }),
	end: () => set({ token: null, email: null, restaurantId: null }),
}));
