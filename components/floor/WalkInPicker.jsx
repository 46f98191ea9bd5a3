import { clamp } from "@porchlight/domain/floor/geometry.js";
import { LIMITS } from "@porchlight/domain/limits.js";
import { countOf } from "@porchlight/domain/text.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Field from "../ui/Field.jsx";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import Stepper from "../ui/Stepper.jsx";
import Text from "../ui/Text.jsx";
import { useSeating } from "./useSeating.js";

const KEYS_IN_A_ROW = 6;
const LONGEST_AGO_MIN = 360;

export default function WalkInPicker({ table }) {
	const { seatWalkIns } = useSeating();
	const [minutesAgo, setMinutesAgo] = useState(0);
	// Whole rows that reach the table's size, with the last key left for "more".
	const [most, setMost] = useState(
		Math.ceil((table.seats + 1) / KEYS_IN_A_ROW) * KEYS_IN_A_ROW - 1,
	);
	const counts = Array.from({ length: Math.min(most, LIMITS.partySize) }, (_, index) => index + 1);
	return (
		<>
			<Field label="Seat walk-ins: how many?">
				<Stack row wrap>
					{counts.map((count) => (
						<IconButton
							key={count}
							label={`Seat ${countOf(count, "guest")}`}
							tone={count <= table.seats ? "amber" : undefined}
							onPress={() => seatWalkIns(table, count, minutesAgo || 0)}
							style={styles.key}
						>
							<Text variant="figure" tone={count <= table.seats ? "amber" : "muted"}>
								{count}
							</Text>
						</IconButton>
					))}
					{most < LIMITS.partySize && (
						<IconButton
							icon="ellipsis-horizontal"
							label="More guests"
							onPress={() => setMost(LIMITS.partySize)}
							style={styles.key}
						/>
					)}
				</Stack>
			</Field>
			<Field label="Minutes since they sat down">
				<Stepper
					label="Minutes since they sat down"
					value={minutesAgo}
					min={0}
					max={LONGEST_AGO_MIN}
					step={5}
					onChange={(minutes) => setMinutesAgo(clamp(minutes, 0, LONGEST_AGO_MIN))}
				/>
			</Field>
		</>
	);
}

const styles = StyleSheet.create({ key: { flexGrow: 1, flexBasis: "13.5%", height: 60 } });
