import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `active`, Android's Back does what the screen's own way back does. */
export function useBackButton(active, goBack) {
	const onBack = useEffectEvent(goBack);
	useEffect(() => {
		if (!active || Platform.OS !== "android") return undefined;
		return BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		}).remove;
	}, [active]);
}
