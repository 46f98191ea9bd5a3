import { use, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { IsShownContext } from "./useShownStore.js";

/** While `active` and in sight, Android's Back does what the screen's own way back does. */
export function useBackButton(active, goBack) {
	const onBack = useEffectEvent(goBack);
	const listening = Platform.OS === "android" && active && use(IsShownContext);
	useEffect(() => {
		if (!listening) return undefined;
		return BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		}).remove;
	}, [listening]);
}
