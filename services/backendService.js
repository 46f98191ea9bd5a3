import { useSessionStore } from "../stores/useSessionStore.js";
import { createApi } from "./api.js";

/** The API at `url`, called as whoever is signed in. With no address, the web app's own origin. */
export const connectBackend = (url) =>
	createApi({
		url,
		getToken: () => useSessionStore.getState().token,
		onSignedOut: () => useSessionStore.getState().expire(),
	});
