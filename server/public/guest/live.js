const TIMEOUT_MS = 15_000;

const liveParts = (page) => [...page.querySelectorAll("[data-live]")];
const served = new Map(liveParts(document).map((part) => [part.id, part.outerHTML]));

const request = (url, options) =>
	fetch(url, { ...options, signal: AbortSignal.timeout?.(TIMEOUT_MS) });

/** Fetches this page again and swaps in the parts that changed, so only the server draws them. */
export async function refresh() {
	const html = await request(location.pathname)
		.then((response) => (response.status === 404 ? location.reload() : response.text()))
		.catch(() => "");
	const parts = liveParts(new DOMParser().parseFromString(html, "text/html"));
	document.body.classList.toggle("offline", parts.length === 0);
	for (const part of parts.filter(({ id, outerHTML }) => served.get(id) !== outerHTML)) {
		served.set(part.id, part.outerHTML);
		document.getElementById(part.id).replaceWith(part);
	}
	document.dispatchEvent(new Event("refreshed"));
}

async function keepForOffline() {
	if (!navigator.serviceWorker) return;
	await navigator.serviceWorker.register("/offline.js");
	const parts = document.querySelectorAll(
		"script, img, link[rel=stylesheet], link[rel=modulepreload]",
	);
	const { active } = await navigator.serviceWorker.ready;
	active.postMessage([...parts].map((part) => part.src ?? part.href));
}

export function keepFresh(everyMs) {
	const refreshIfSeen = () => document.hidden || refresh();
	setInterval(refreshIfSeen, everyMs);
	document.addEventListener("visibilitychange", refreshIfSeen);
	for (const change of ["online", "offline"]) addEventListener(change, refresh);
	// This copy may have come from the phone's own store.
	refresh();
	keepForOffline();
}

/** Resolves to the answer, or to `{ error }` with words for the guest. */
export function post(url, body = {}) {
	const options = {
		method: "POST",
		headers: { "Content-Type": "application/json" },
		body: JSON.stringify(body),
	};
	return request(url, options)
		.then((response) => response.json())
		.catch(() => ({
			error: { message: "That didn't get through. Check your signal and try again." },
		}));
}
