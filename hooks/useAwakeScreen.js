import { activateKeepAwakeAsync, useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";

const TAG = "host stand";

// A browser lets go of its lock each time the page is hidden. On a low battery it refuses one.
const askAgain = (state) => state === "active" && activateKeepAwakeAsync(TAG).catch(() => {});

export function useAwakeScreen() {
	useKeepAwake(TAG, { suppressDeactivateWarnings: true });
	useEffect(() => {
		const foreground = AppState.addEventListener("change", askAgain);
		return () => foreground.remove();
	}, []);
}
