/** Has the server's service worker keep the page, its script and its fonts. Call it once they have loaded. */
export async function keepAppForOffline() {
	// Browsers offer service workers only on https and on localhost.
	if (!navigator.serviceWorker) return;
	await navigator.serviceWorker.register("/offline.js");
	const scripts = [...document.scripts].map((script) => script.src);
	const fonts = performance
		.getEntriesByType("resource")
		.map(({ name }) => name)
		.filter((url) => url.endsWith(".ttf"));
	const { active } = await navigator.serviceWorker.ready;
	active.postMessage([...scripts, ...fonts]);
}
