import { tablesInRoom } from "@porchlight/domain/tables.js";
import { createContext, use } from "react";
import { useShallow } from "zustand/react/shallow";
import { useShownStore } from "./useShownStore.js";

export const SyncContext = createContext(null);

export const useSync = () => use(SyncContext);

export const useSyncState = (select) => useShownStore("sync", useShallow(select));

// The store also changes with each step of the write queue, which these selectors cannot see.
function onlyWhenChanged(select) {
	let last = {};
	return ({ view, now }) => {
		if (view !== last.view || now !== last.now) last = { view, now, result: select(view, now) };
		return last.result;
	};
}

/** Reads `select(snapshot, now)` from the live data, and draws again only when the result changes. */
export const useRestaurant = (select) => useSyncState(onlyWhenChanged(select));

export const useProfile = () => useRestaurant((view) => view.restaurant);

export const useIsManager = () => useRestaurant((view) => view.role === "manager");

export const useRoomTables = (room) => useRestaurant((view) => tablesInRoom(view, room.id));
