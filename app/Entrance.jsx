import RestaurantsScreen from "../components/screens/RestaurantsScreen.jsx";
import SignInScreen from "../components/screens/SignInScreen.jsx";
import StorageProblem from "../components/shell/StorageProblem.jsx";
import Overlays from "../components/ui/Overlays.jsx";
import { useStartup } from "../hooks/useStartup.js";
import { useSessionStore } from "../stores/useSessionStore.js";
import Restaurant from "./Restaurant.jsx";

export default function Entrance() {
	const { ready, failed, retry } = useStartup();
	const { token, restaurantId } = useSessionStore();
	if (failed) return <StorageProblem onRetry={retry} />;
	if (!ready) return null;
	if (token && restaurantId) return <Restaurant key={restaurantId} restaurantId={restaurantId} />;
	return (
		<>
			{token ? <RestaurantsScreen /> : <SignInScreen />}
			<Overlays />
		</>
	);
}
