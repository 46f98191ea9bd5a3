import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";
import { keepAppForOffline } from "../services/offlineShell";
import { expireGuestData } from "../services/sync/deviceStorage.js";
import { loadPersistedStores } from "../stores/persisted.js";
import { useServices } from "./useServices.js";

const FONTS = {
	Fraunces_600SemiBold,
	Inter_400Regular,
	Inter_600SemiBold,
	Inter_700Bold,
	...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Loads the fonts and what the device has stored, behind the splash screen. */
export function useStartup() {
	const { api } = useServices();
	const [fontsLoaded, fontError] = useFonts(FONTS);
	const [storage, setStorage] = useState("loading");
	const settled = storage !== "loading" && (fontsLoaded || Boolean(fontError));

	const load = useCallback(() => {
		Promise.all([loadPersistedStores(), expireGuestData(AsyncStorage, Date.now())]).then(
			() => setStorage("ready"),
			() => setStorage("failed"),
		);
	}, []);

	useEffect(load, [load]);

	useEffect(() => {
		if (!settled) return;
		SplashScreen.hide();
		// The service worker comes from our server, so it can keep only an app that came from there too.
		if (!api.url) keepAppForOffline();
	}, [settled, api]);

	return { ready: settled, failed: settled && storage === "failed", retry: load };
}
