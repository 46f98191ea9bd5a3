import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { Platform } from "react-native";
import EditorScreen from "../components/screens/manager/EditorScreen.jsx";
import RestaurantsScreen from "../components/screens/RestaurantsScreen.jsx";
import TrainingScreen from "../components/screens/TrainingScreen.jsx";
import { sceneLayout } from "../components/shell/Scene.jsx";
import Overlays from "../components/ui/Overlays.jsx";
import { useIsManager } from "../hooks/useRestaurant.js";
import { useTheme } from "../hooks/useTheme.js";
import { usePreferencesStore } from "../stores/usePreferencesStore.js";
import MainTabs from "./MainTabs.jsx";

const { Navigator, Screen } = createNativeStackNavigator();

const OPTIONS = {
	headerShown: false,
	// Under any other presentation a browser drops the tabs' layout, and Done has to wait for it.
	presentation: Platform.select({ web: "transparentModal" }),
};

export default function RestaurantStack() {
	const { scheme, color } = useTheme();
	const isManager = useIsManager();
	const trainingDone = usePreferencesStore((preferences) => preferences.trainingDone);
	const theme = useMemo(
		() => ({
			...DefaultTheme,
			dark: scheme === "dark",
			colors: { ...DefaultTheme.colors, background: color.page },
		}),
		[scheme, color],
	);
	return (
		<NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
			<Navigator initialRouteName={trainingDone ? "Main" : "Training"} screenOptions={OPTIONS}>
				<Screen name="Main" component={MainTabs} layout={sceneLayout} />
				<Screen name="Training" component={TrainingScreen} options={{ gestureEnabled: false }} />
				<Screen name="Restaurants" component={RestaurantsScreen} />
				{isManager && (
					<Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
				)}
			</Navigator>
			<Overlays />
		</NavigationContainer>
	);
}
