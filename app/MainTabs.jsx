import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import FloorScreen from "../components/screens/FloorScreen.jsx";
import AnalyticsScreen from "../components/screens/manager/AnalyticsScreen.jsx";
import ServersScreen from "../components/screens/ServersScreen.jsx";
import SettingsScreen from "../components/screens/SettingsScreen.jsx";
import WaitlistScreen from "../components/screens/WaitlistScreen.jsx";
import BottomTabs from "../components/shell/BottomTabs.jsx";
import { sceneLayout } from "../components/shell/Scene.jsx";
import TabCapsule from "../components/shell/TabCapsule.jsx";
import TitleBar from "../components/shell/TitleBar.jsx";
import Screen from "../components/ui/Screen.jsx";
import { useLayout } from "../hooks/useLayout.js";
import { useIsManager } from "../hooks/useRestaurant.js";

const Tab = createBottomTabNavigator();

const tabsBelow = (navigator) => <BottomTabs {...navigator} />;
const tabsAbove = (navigator) => (
	<TitleBar>
		<TabCapsule {...navigator} />
	</TitleBar>
);

export default function MainTabs() {
	const { isPhone, isWide } = useLayout();
	const isManager = useIsManager();
	const below = isPhone && !isWide;
	return (
		<Screen edges={below ? ["top", "left", "right"] : undefined}>
			{below && <TitleBar />}
			<Tab.Navigator
				tabBar={below ? tabsBelow : tabsAbove}
				screenLayout={sceneLayout}
				screenOptions={{ headerShown: false, tabBarPosition: below ? "bottom" : "top" }}
			>
				<Tab.Screen name="Waitlist" component={WaitlistScreen} options={{ icon: "people" }} />

				<Tab.Screen name="Floor" component={FloorScreen} options={{ icon: "grid" }} />
				<Tab.Screen name="Servers" component={ServersScreen} options={{ icon: "restaurant" }} />
				{isManager && (
					<Tab.Screen
						name="Analytics"
						component={AnalyticsScreen}
						options={{ icon: "stats-chart" }}
					/>
				)}
				<Tab.Screen name="Settings" component={SettingsScreen} options={{ icon: "settings" }} />
			</Tab.Navigator>
		</Screen>
	);
}
