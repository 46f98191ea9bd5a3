import { useKeepAwake } from "expo-keep-awake";
import { useMemo } from "react";
import { announcementsThrough } from "../components/shell/announcements.jsx";
import FirstLoad from "../components/shell/FirstLoad.jsx";
import { useOpenRestaurant } from "../hooks/useOpenRestaurant.js";
import { SyncContext } from "../hooks/useRestaurant.js";
import { useServices } from "../hooks/useServices.js";
import RestaurantStack from "./RestaurantStack.jsx";

export default function Restaurant({ restaurantId }) {
	const { push } = useServices();
	const sync = useOpenRestaurant(
		restaurantId,
		useMemo(() => announcementsThrough(push), [push]),
	);
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	if (!sync) return null;
	return (
		<SyncContext value={sync}>
			<FirstLoad>
				<RestaurantStack />
			</FirstLoad>
		</SyncContext>
	);
}
