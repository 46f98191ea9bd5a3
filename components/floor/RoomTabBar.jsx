import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { useRoomTables } from "../../hooks/useRestaurant.js";
import { useTabSpan } from "../../hooks/useTabSpan.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { wakesPane } from "../../stores/usePaneStore.js";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

const GLIMPSE_OF_TAB_BEFORE = 60;

function Description({ room, describe }) {
	return describe(useRoomTables(room));
}

/** `describe(tables)` gives the line under each room's name, and `actions` stand at the bar's end. */
export default function RoomTabBar({
	navigation,
	state,
	rooms,
	current,
	onChange,
	describe,
	actions,
}) {
	const styles = useStyles();
	const isBehind = state.routes[state.index].name !== current.id;

	// Only in focus, since navigating from a tab that is not showing would bring that tab forward.
	useFocusEffect(
		useCallback(() => {
			if (isBehind) navigation.navigate(current.id);
		}, [isBehind, navigation, current.id]),
	);

	const scroller = useRef(null);
	const { left: start, measure } = useTabSpan(
		rooms.map(({ id }) => id),
		rooms.indexOf(current),
	);
	useEffect(() => {
		scroller.current.scrollTo({ x: Math.max(0, start - GLIMPSE_OF_TAB_BEFORE) });
	}, [start]);

	return (
		<Stack row style={styles.bar}>
			<ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
				<Stack row gap="none" role="tablist" aria-label="Rooms">
					{rooms.map((room) => (
						<Touchable
							key={room.id}
							role="tab"
							onLayout={measure(room.id)}
							aria-selected={room === current}
							onPress={() => onChange(room.id)}
							onPressIn={wakesPane(room.id)}
							style={[styles.tab, room === current && styles.selected]}
						>
							<Text variant="strong" tone={room === current ? "plain" : "muted"} numberOfLines={1}>
								{room.name}
							</Text>
							<Text variant="caption" tone={room === current ? "amber" : "muted"} numberOfLines={1}>
								<Description room={room} describe={describe} />
							</Text>
						</Touchable>
					))}
				</Stack>
			</ScrollView>
			{actions}
		</Stack>
	);
}

const useStyles = themedStyles(({ color, brand, space }) => ({
	bar: { paddingRight: space.md, borderBottomWidth: 1, borderColor: color.hairline },
	tab: {
		minHeight: 58,
		maxWidth: 240,
		justifyContent: "center",
		paddingHorizontal: space.lg,
		paddingTop: 3,
		borderBottomWidth: 3,
		borderColor: "transparent",
	},
	selected: { borderColor: brand.amber },
}));
