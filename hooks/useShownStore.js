import { createContext, use } from "react";
import { useStore } from "zustand";

/** The `sync`, `seatMode` and `preferences` stores or, inside a Pane, its copies of them. */
export const ShownStoresContext = createContext(null);

/** False anywhere inside a Pane that is out of sight. */
export const IsShownContext = createContext(true);

/** For drawing only. Out of sight a copy goes stale, so whatever acts has to read the store itself. */
export const useShownStore = (name, select) => useStore(use(ShownStoresContext)[name], select);
