import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useMemo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { createStore } from "zustand";
import { SyncContext, useSync } from "../../hooks/useRestaurant.js";

/** A tab that is not showing stays mounted. This keeps it from costing anything, or taking the keyboard's focus. */
export default function TabScene({ children }) {
	const sync = useSync();
	const isFocused = useIsFocused();
	// The tab reads a copy of the store, which follows the real one only while the tab shows.
	const ownSync = useMemo(() => ({ ...sync, store: createStore(sync.store.getState) }), [sync]);

	useLayoutEffect(() => {
		if (!isFocused) return undefined;
		const follow = () => ownSync.store.setState(sync.store.getState());
		follow();
		return sync.store.subscribe(follow);
	}, [isFocused, sync, ownSync]);

	return (
		<SyncContext value={ownSync}>
			<View style={[styles.scene, !isFocused && styles.away]}>{children}</View>
		</SyncContext>
	);
}

const styles = StyleSheet.create({
	scene: { flex: 1 },
	away: Platform.select({ web: { contentVisibility: "hidden" } }),
});
