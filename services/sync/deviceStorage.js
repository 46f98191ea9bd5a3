import { RETENTION } from "@porchlight/domain/snapshot.js";
import { msBetween, toIso } from "@porchlight/domain/time.js";

// Under each restaurant: `snapshot`, and `action:<id>` for each entry of the write queue.
const PREFIX = "porchlight:restaurant:";

const keysUnder = async (storage, prefix) =>
	(await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const isExpired = (time, now) => msBetween(time, now) > RETENTION;

// One damaged entry must not hold up the rest, or go without the host being told.
function readEntry([key, json]) {
	try {
		return JSON.parse(json);
	} catch {
		const refusal = {
			code: "unreadable",
			message: "It was damaged on this device. Check the list and the floor.",
		};
		return {
			id: key.split(":").at(-1),
			status: "refused",
			summary: "A change",
			at: toIso(Date.now()),
			refusal,
		};
	}
}

/** One restaurant's part of AsyncStorage. `onWritten` hears whether all that was asked is stored. */
export function openDeviceStorage(storage, restaurantId, onWritten) {
	const snapshotKey = `${PREFIX}${restaurantId}:snapshot`;
	const actionKey = (id) => `${PREFIX}${restaurantId}:action:${id}`;
	const unwritten = new Map();
	let writing = Promise.resolve();

	// A write that fails stays here, and is tried again with the next one.
	async function flush() {
		let failed = false;
		for (const [key, value] of [...unwritten]) {
			try {
				await (value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key));
				if (unwritten.get(key) === value) unwritten.delete(key);
			} catch {
				failed = true;
			}
		}
		onWritten(!failed);
		return !failed;
	}

	function write(key, value) {
		unwritten.set(key, value);
		writing = writing.then(flush);
		return writing;
	}

	async function read() {
		const stored = await storage.multiGet(await keysUnder(storage, actionKey("")));
		// The server can supply the snapshot again. It cannot supply the queue, so that read may throw.
		const saved = await storage
			.getItem(snapshotKey)
			.then(JSON.parse)
			.catch(() => null);
		return { ...saved, entries: stored.map(readEntry).filter(Boolean) };
	}

	return {
		read,
		saveSnapshot: (saved) => write(snapshotKey, saved),
		saveEntry: (entry) => write(actionKey(entry.id), entry),
		removeEntry: (entry) => write(actionKey(entry.id), null),
		finish: () => writing,
	};
}

/** How many actions, at any restaurant, only this device has. */
export async function countUnsavedActions(storage) {
	const keys = (await keysUnder(storage, PREFIX)).filter((key) => key.includes(":action:"));
	return (await storage.multiGet(keys)).filter((stored) => readEntry(stored)?.status !== "accepted")
		.length;
}

/** Clears one restaurant's data from the device, or every restaurant's. */
export async function clearRestaurantData(storage, restaurantId) {
	await storage.multiRemove(
		await keysUnder(storage, restaurantId ? `${PREFIX}${restaurantId}:` : PREFIX),
	);
}

/** Guests' details leave the device on time, also for a restaurant that is never opened again. */
export async function expireGuestData(storage, deviceTime) {
	const keys = await keysUnder(storage, PREFIX);
	for (const restaurantId of new Set(keys.map((key) => key.slice(PREFIX.length).split(":")[0]))) {
		const disk = openDeviceStorage(storage, restaurantId, () => {});
		const { snapshot, clockOffset = 0, entries } = await disk.read();
		const now = toIso(deviceTime + clockOffset);
		for (const entry of entries.filter(({ at }) => isExpired(at, now))) disk.removeEntry(entry);
		if (snapshot && isExpired(snapshot.serverTime, now)) {
			disk.saveSnapshot({ clockOffset, snapshot: { ...snapshot, parties: [], messages: [] } });
		}
		await disk.finish();
	}
}
