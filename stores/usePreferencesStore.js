import { persistedStore } from "./persisted.js";

export const usePreferencesStore = persistedStore("preferences", () => ({
	scheme: "dark",
	textSize: "regular",
	trainingDone: false,
	snapping: true,
	showSections: false,
}));

export const setPreferences = (preferences) => usePreferencesStore.setState(preferences);
