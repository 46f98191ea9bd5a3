import { findById } from "@porchlight/domain/lists.js";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import Pane from "../ui/Pane.jsx";
import RoomTabBar from "./RoomTabBar.jsx";

const Tab = createBottomTabNavigator();
const OPTIONS = { headerShown: false, tabBarPosition: "top" };

/** The rooms as tabs, each drawn by `children(room, isShown)`. It shows `roomId`, or else the first. */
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
					{() => (
						<Pane name={room.id} shown={room === current}>
							{children(room, room === current)}
						</Pane>
					)}
				</Tab.Screen>
			))}
		</Tab.Navigator>
	);
}
