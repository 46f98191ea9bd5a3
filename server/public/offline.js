// The service worker that lets the web app and the guest pages open with no connection.
// Each page has a store of its own, named by its path, and posts the list of parts that it needs.

self.importScripts("/notifications.js");

const PATIENCE_MS = 3000;
const GUEST_PAGE = /^\/[rp]\/[^/]+$/;

const pathOf = (url) => new URL(url, self.location).pathname;

async function keepPage(page, parts) {
	const wanted = new Set([page, ...parts.map(pathOf)]);
	const store = await caches.open(page);
	await store.addAll(wanted);
	for (const request of await store.keys()) {
		if (!wanted.has(pathOf(request.url))) await store.delete(request);
	}
}

async function fetchFresh(request) {
	const response = await fetch(request);
	if (response.status === 404) await caches.delete(pathOf(request.url));
	return response;
}

// Only for guest pages. The app's page must never be stored without the script that it names.
async function fetchAndStore(request) {
	const path = pathOf(request.url);
	const response = await fetchFresh(request);
	if (response.ok && (await caches.has(path)))
		await (await caches.open(path)).put(path, response.clone());
	return response;
}

async function freshOrStored(request) {
	const stored = await caches.match(pathOf(request.url), { ignoreVary: true });
	if (!stored) return fetch(request);
	if (stored.headers.get("Cache-Control").includes("immutable")) return stored;
	return Promise.race([
		fetchFresh(request).then(
			(response) => (response.status >= 500 ? stored : response),
			() => stored,
		),
		new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, stored)),
	]);
}

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));
self.addEventListener("message", (event) =>
	event.waitUntil(keepPage(pathOf(event.source.url), event.data)),
);
self.addEventListener("fetch", (event) => {
	const { request } = event;
	if (request.method !== "GET") return;
	// A guest page's own refresh has no destination. It has to fail, for the page to know it is stale.
	if (request.destination) event.respondWith(freshOrStored(request));
	else if (GUEST_PAGE.test(pathOf(request.url))) event.respondWith(fetchAndStore(request));
});
