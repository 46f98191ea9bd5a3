import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { newId } from "../services/ids.js";
import { createSync } from "../services/sync/createSync.js";
import { clearRestaurantData } from "../services/sync/deviceStorage.js";
import { leaveSeatMode, leaveSeatModeIfOvertaken } from "../stores/useSeatModeStore.js";
import { useSessionStore } from "../stores/useSessionStore.js";
import { closeSheet } from "../stores/useSheetStore.js";
import { hideRestaurantToasts, showToast } from "../stores/useToastStore.js";
import { useServices } from "./useServices.js";

const TICK_MS = 1000;

// Only our server's answer decides whether we are online, so NetInfo need not call anyone else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Opens a restaurant's sync for as long as the caller is mounted. `tell` must keep its identity. */
export function useOpenRestaurant(restaurantId, tell) {
	const { api, push } = useServices();
	const queryClient = useQueryClient();
	const [opened, setOpened] = useState(null);

	useEffect(() => {
		async function lostAccess() {
			await sync.close();
			await clearRestaurantData(AsyncStorage, restaurantId);
			useSessionStore.getState().enter(null);
			showToast({
				slot: "account",
				tone: "amber",
				title: "You're no longer on that restaurant's staff.",
			});
		}

		const sync = createSync({
			restaurantId,
			api,
			storage: AsyncStorage,
			queryClient,
			newId,
			tell: { ...tell, lostAccess },
		});
		const stopWatchingSeatMode = sync.store.subscribe(leaveSeatModeIfOvertaken);
		sync.open().then(() => setOpened(sync));
		const ticker = setInterval(sync.tick, TICK_MS);
		const foreground = AppState.addEventListener(
			"change",
			(state) => state === "active" && sync.refresh(),
		);
		const stopWatchingNetwork = NetInfo.addEventListener(sync.refresh);

		return () => {
			clearInterval(ticker);
			foreground.remove();
			stopWatchingNetwork();
			stopWatchingSeatMode();
			closeSheet();
			leaveSeatMode();
			hideRestaurantToasts();
			push.clear();
			sync.close();
		};
	}, [restaurantId, api, push, queryClient, tell]);

	return opened;
}
