import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const stores = [];

/** A store that is kept in AsyncStorage. Raise its `version`, with a `migrate`, when its shape changes. */
export function persistedStore(name, initializer) {
	const storage = createJSONStorage(() => AsyncStorage);
	const store = create(
		persist(initializer, { name: `porchlight:${name}`, version: 1, storage, skipHydration: true }),
	);
	stores.push(store);
	return store;
}

export async function loadPersistedStores() {
	await Promise.all(stores.map((store) => store.persist.rehydrate()));
	if (!stores.every((store) => store.persist.hasHydrated()))
		throw new Error("Storage could not be read.");
}
