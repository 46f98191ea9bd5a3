import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

export const SyncContext = createContext(null);

export const useSync = () => use(SyncContext);

export const useSyncState = (select) => useStore(useSync().store, useShallow(select));

/** Reads `select(snapshot, now)` from the live data, and draws again only when the result changes. */
export const useRestaurant = (select) => useSyncState(({ view, now }) => select(view, now));

export const useProfile = () => useRestaurant((view) => view.restaurant);

export const useIsManager = () => useRestaurant((view) => view.role === "manager");
