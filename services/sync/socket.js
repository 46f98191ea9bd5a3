import { io } from "socket.io-client";

/** Listens for a restaurant's changes. `onInterruption` means that some may have been missed. */
export function listenForChanges({ api, restaurantId, timing, onChanges, onInterruption }) {
	const socket = io(api.url || undefined, {
		auth: { token: api.getToken(), restaurantId },
		transports: ["websocket", "polling"],
		tryAllTransports: true,
		forceNew: true,
		timeout: timing.request,
		reconnectionDelay: timing.firstRetry,
		reconnectionDelayMax: timing.longestRetry,
	});
	let retry;

	// socket.io does not come back by itself when it was the server that said no.
	function retryIfDropped() {
		if (!socket.active) retry = setTimeout(() => socket.connect(), timing.longestRetry);
	}

	socket.on("changes", onChanges);
	socket.on("connect", onInterruption).on("disconnect", onInterruption);
	socket.on("connect_error", retryIfDropped).on("disconnect", retryIfDropped);

	return function stopListening() {
		clearTimeout(retry);
		socket.removeAllListeners().close();
	};
}
