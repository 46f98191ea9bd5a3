import { newId } from "./ids.js";

const whenTapped = new Map();

// The service worker posts the tag of a notification that has been tapped.
navigator.serviceWorker?.addEventListener("message", ({ data }) => whenTapped.get(data)?.());

/** Push on the browser's own notifications. Safari has them only once the app is on the home screen. */
export const devicePush = {
	async register() {
		const permission = await window.Notification?.requestPermission();
		return permission === "granted" ? `local:${newId()}` : null;
	},

	async clear() {
		whenTapped.clear();
		const worker = await navigator.serviceWorker?.getRegistration();
		for (const notification of (await worker?.getNotifications?.()) ?? []) notification.close();
	},

	// Through the service worker, because browsers on tablets refuse `new Notification()`.
	async notify(_deviceId, title, body, onTap) {
		if (window.Notification?.permission !== "granted") return;
		const worker = await navigator.serviceWorker.ready;
		const tag = newId();
		whenTapped.set(tag, onTap);
		await worker.showNotification(title, { body, tag, icon: "/guest/icon.png" });
	},
};
