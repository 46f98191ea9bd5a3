import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a device's screen reader say `message` as it appears, as `role="alert"` does in a browser. */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}
