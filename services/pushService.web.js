import { newId } from "./ids.js";

/** Push on the browser's own notifications. Safari has them only once the app is on the home screen. */
export const devicePush = {
	async register() {
		const permission = await window.Notification?.requestPermission();
		return permission === "granted" ? `local:${newId()}` : null;
	},

	async clear() {
		const worker = await navigator.serviceWorker?.getRegistration();
		for (const notification of (await worker?.getNotifications?.()) ?? []) notification.close();
	},

	// Through the service worker, because browsers on tablets refuse `new Notification()`.
	async notify(_deviceId, title, body) {
		if (window.Notification?.permission !== "granted") return;
		const worker = await navigator.serviceWorker.ready;
		await worker.showNotification(title, { body, icon: "/guest/icon.png" });
	},
};
