// The part of the service worker that brings the app forward when its notification is tapped.

async function showApp(tag) {
	const pages = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
	const app = pages.find((page) => new URL(page.url).pathname === "/");
	if (!app) return self.clients.openWindow("/");
	app.postMessage(tag);
	return app.focus();
}

self.addEventListener("notificationclick", (event) => {
	event.notification.close();
	event.waitUntil(showApp(event.notification.tag));
});
