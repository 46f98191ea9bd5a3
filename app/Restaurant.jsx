import { useMemo } from "react";
import { announcementsThrough } from "../components/shell/announcements.jsx";
import FirstLoad from "../components/shell/FirstLoad.jsx";
import { useAwakeScreen } from "../hooks/useAwakeScreen.js";
import { useOpenRestaurant } from "../hooks/useOpenRestaurant.js";
import { SyncContext } from "../hooks/useRestaurant.js";
import { useServices } from "../hooks/useServices.js";
import { ShownStoresContext } from "../hooks/useShownStore.js";
import { usePreferencesStore } from "../stores/usePreferencesStore.js";
import { useSeatModeStore } from "../stores/useSeatModeStore.js";
import RestaurantStack from "./RestaurantStack.jsx";

export default function Restaurant({ restaurantId }) {
	const { push } = useServices();
	const sync = useOpenRestaurant(
		restaurantId,
		useMemo(() => announcementsThrough(push), [push]),
	);
	const stores = useMemo(
		() => ({ sync: sync?.store, seatMode: useSeatModeStore, preferences: usePreferencesStore }),
		[sync],
	);
	useAwakeScreen();
	if (!sync) return null;
	return (
		<SyncContext value={sync}>
			<ShownStoresContext value={stores}>
				<FirstLoad>
					<RestaurantStack />
				</FirstLoad>
			</ShownStoresContext>
		</SyncContext>
	);
}
