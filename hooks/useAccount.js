import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { newId } from "../services/ids.js";
import { clearRestaurantData } from "../services/sync/deviceStorage.js";
import { setPreferences } from "../stores/usePreferencesStore.js";
import { useSessionStore } from "../stores/useSessionStore.js";
import { useServices } from "./useServices.js";

/** The signed-in user and the restaurants that they work at. */
export function useMe() {
	const { api } = useServices();
	return useQuery({ queryKey: ["me"], queryFn: () => api.get("/me"), gcTime: 0 });
}

export function useAccountActions() {
	const { api } = useServices();
	const queryClient = useQueryClient();
	const session = useSessionStore.getState;

	return {
		sendCode: (email) => api.post("/auth/code", { email }),

		async signIn(email, code) {
			const deviceId = session().deviceId ?? newId();
			const { token } = await api.post("/auth/verify", { email, code, deviceId });
			queryClient.clear();
			session().begin({ token, email, deviceId });
		},

		async createRestaurant(profile) {
			const { id } = await api.post("/restaurants", profile);
			setPreferences({ trainingDone: false });
			session().enter(id);
		},

		/** Clears the device whether or not the server can be told. */
		async signOut() {
			api.post("/auth/sign-out").catch(() => {});
			session().end();
			queryClient.clear();
			await clearRestaurantData(AsyncStorage);
		},

		signOutOthers: () => api.post("/auth/sign-out-others"),
	};
}
