import { randomUUID } from "node:crypto";
import { QueryClient } from "@tanstack/react-query";
import { createApi, Unreachable } from "../../services/api.js";
import { createSync } from "../../services/sync/createSync.js";
import { listenForChanges } from "../../services/sync/socket.js";
import { isQueued } from "../../services/sync/writeQueue.js";
import { gate } from "./gate.js";

const EAGER = {
	request: 10_000,
	firstRetry: 2,
	longestRetry: 25,
	refetch: 600_000,
	gapGrace: 5,
	save: 5,
};

/** AsyncStorage's interface, in memory. Name a method in `broken` to make it fail. */
function memoryStorage(contents = {}) {
	const items = new Map(Object.entries(contents));
	const broken = new Set();
	const methods = {
		getAllKeys: () => [...items.keys()].reverse(),
		getItem: (key) => items.get(key) ?? null,
		multiGet: (keys) => keys.map((key) => [key, items.get(key) ?? null]),
		setItem: (key, value) => items.set(key, value),
		removeItem: (key) => items.delete(key),
		multiRemove: (keys) => keys.forEach((key) => items.delete(key)),
	};
	const storage = { items, broken };
	for (const [name, method] of Object.entries(methods)) {
		storage[name] = async (...args) =>
			broken.has(name) ? Promise.reject(new Error(`${name} failed`)) : method(...args);
	}
	return storage;
}

export const loseReply = (send) => send().then(() => Promise.reject(new Unreachable()));

/**
 * The app's real sync, without its screens, on a network that the test controls. `onWrite` and
 * `onEvent` stand between the tablet and the server, and are given the function that passes things on.
 */
export async function startTablet(
	server,
	staff,
	{ storage = memoryStorage(), timing, ...options } = {},
) {
	const told = [];
	const tell = Object.fromEntries(
		["news", "refusal", "notice", "lostAccess"].map((kind) => [
			kind,
			(about) => told.push({ kind, ...about }),
		]),
	);
	const listening = gate();
	let interrupt;

	const tablet = {
		storage,
		told,
		staff,
		url: server.url,
		connected: true,
		onWrite: (send) => send(),
		onEvent: (deliver) => deliver(),
		state: () => tablet.sync.store.getState(),
		view: () => tablet.state().view,
		unsent: () => tablet.state().entries.filter(isQueued).length,
		act: (name, args) => tablet.sync.dispatch(name, args),
		stop: () => tablet.sync.close(),

		/** Resolves once the sync's state passes `check`. */
		until: (check) =>
			new Promise((resolve) => {
				const look = () => check(tablet.state()) && resolve(unsubscribe());
				const unsubscribe = tablet.sync.store.subscribe(look);
				look();
			}),
		drained: () => tablet.until(() => tablet.unsent() === 0),

		addParty(name, fields) {
			const id = randomUUID();
			tablet.act("addParty", { id, name, size: 2, ...fields });
			return id;
		},

		setConnected(connected) {
			tablet.connected = connected;
			interrupt();
			return tablet.until(({ online }) => online === connected);
		},

		/** Kills the app: only what had reached storage by now is there when it opens again. */
		async restart() {
			const { items, broken } = tablet.storage;
			tablet.storage = memoryStorage(Object.fromEntries(items));
			for (const name of broken) tablet.storage.broken.add(name);
			await tablet.stop();
			await launch();
		},
	};

	async function request(config) {
		if (!tablet.connected) throw new Unreachable();
		const send = () =>
			createApi({
				url: tablet.url,
				getToken,
				onSignedOut: () => told.push({ kind: "signedOut" }),
			}).request(config);
		return config.method ? tablet.onWrite(send, config) : send();
	}

	function listen({ onChanges, ...socket }) {
		interrupt = socket.onInterruption;
		return listenForChanges({
			...socket,
			onInterruption: () => socket.onInterruption().then(listening.open),
			onChanges: (event) => tablet.connected && tablet.onEvent(() => onChanges(event)),
		});
	}

	const getToken = () => tablet.staff.token;

	function launch() {
		tablet.sync = createSync({
			restaurantId: tablet.staff.restaurant.id,
			api: { url: server.url, getToken, request },
			storage: tablet.storage,
			queryClient: new QueryClient(),
			newId: randomUUID,
			deviceTime: server.clock && (() => Date.parse(server.clock.now())),
			tell,
			listen,
			timing: { ...EAGER, ...timing },
			...options,
		});
		return tablet.sync.open();
	}

	await launch();
	await listening.pass();
	return tablet;
}
