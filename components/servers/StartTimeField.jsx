import { formatClock, MINUTE, toIso } from "@porchlight/domain/time.js";
import { useProfile } from "../../hooks/useRestaurant.js";
import Button from "../ui/Button.jsx";
import Field from "../ui/Field.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

const QUARTER_HOUR = 15 * MINUTE;
const STEPS = [
	[-4, "−1 h"],
	[-1, "−15 min"],
	[1, "+15 min"],
	[4, "+1 h"],
];

// Shifts start on the quarter hour, so the first step from 5:07 lands on 5:00 or 5:15.
function stepped(time, quarters) {
	const toQuarter = quarters > 0 ? Math.floor : Math.ceil;
	return toIso((toQuarter(Date.parse(time) / QUARTER_HOUR) + quarters) * QUARTER_HOUR);
}

export default function StartTimeField({ value, onChange }) {
	const restaurant = useProfile();
	return (
		<Field label="Start time">
			<Text variant="display" tone="amber" centered aria-live="polite">
				{formatClock(value, restaurant)}
			</Text>
			<Stack row gap="xs">
				{STEPS.map(([quarters, label]) => (
					<Button
						key={label}
						grow
						label={label}
						onPress={() => onChange(stepped(value, quarters))}
						style={{ paddingHorizontal: 0 }}
					/>
				))}
			</Stack>
		</Field>
	);
}
