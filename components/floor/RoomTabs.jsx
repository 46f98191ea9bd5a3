import { findById } from "@porchlight/domain/lists.js";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import RoomTabBar from "./RoomTabBar.jsx";

const Tab = createBottomTabNavigator();
const OPTIONS = {
	headerShown: false,
	tabBarPosition: "top",
	sceneStyle: { backgroundColor: "transparent" },
};

/** The rooms as tabs, showing `children(room)` for `roomId`, or for the first room if that is gone. */
export default function RoomTabs({ roomId, empty, children, ...bar }) {
	const rooms = useRestaurant((view) => view.rooms);
	if (rooms.length === 0) return empty;
	const current = findById(rooms, roomId) ?? rooms[0];
	return (
		<Tab.Navigator
			initialRouteName={current.id}
			backBehavior="none"
			screenOptions={OPTIONS}
			tabBar={({ navigation, state }) => (
				<RoomTabBar
					navigation={navigation}
					state={state}
					rooms={rooms}
					current={current}
					{...bar}
				/>
			)}
		>
			{rooms.map((room) => (
				<Tab.Screen key={room.id} name={room.id}>
					{() => room === current && children(room)}
				</Tab.Screen>
			))}
		</Tab.Navigator>
	);
}
