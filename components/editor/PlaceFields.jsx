import { GRID } from "@porchlight/domain/floor/measures.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import IconButton from "../ui/IconButton.jsx";
import Pills from "../ui/Pills.jsx";
import Stack from "../ui/Stack.jsx";
import { DIRECTIONS } from "./directions.js";
import InspectorRow from "./InspectorRow.jsx";

function PlaceFields({ roomId, actions }) {
	const rooms = useRestaurant((view) => view.rooms);
	return (
		<>
			<InspectorRow label="Move">
				<Stack row gap="xs">
					{DIRECTIONS.map((direction) => (
						<IconButton
							key={direction.name}
							icon={direction.icon}
							label={`Move ${direction.name}`}
							onPress={() => actions.step(direction, GRID)}
							style={styles.arrow}
						/>
					))}
				</Stack>
			</InspectorRow>
			{rooms.length > 1 && (
				<InspectorRow label="Room">
					<Pills
						fill
						label="Room"
						options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
						value={roomId}
						onChange={actions.moveToRoom}
					/>
				</InspectorRow>
			)}
		</>
	);
}

export default memo(PlaceFields);

const styles = StyleSheet.create({ arrow: { flexGrow: 1 } });
