import { capacityLevel, seatedGuests } from "@porchlight/domain/tables.js";
import { currentUsage, usageLevel } from "@porchlight/domain/usage.js";
import { LEVEL_TONES } from "../../constants/statuses.js";
import { useAct } from "../../hooks/useAct.js";
import { useLayout } from "../../hooks/useLayout.js";
import { useProfile, useRestaurant } from "../../hooks/useRestaurant.js";
import { useSeatMode } from "../../hooks/useSeatMode.js";
import { themedStyles } from "../../hooks/useTheme.js";
import Meter from "../ui/Meter.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import Toggle from "../ui/Toggle.jsx";
import SeatPrompt from "./SeatPrompt.jsx";

/** The figures that a host keeps an eye on. In seat mode it says what to do instead. */
export default function StandHeader({ inFooter }) {
	const styles = useStyles();
	const act = useAct();
	const { isPhone } = useLayout();
	const { capacity, listOpen } = useProfile();
	const seated = useRestaurant(seatedGuests);
	const usage = useRestaurant(currentUsage);
	const seatMode = useSeatMode();
	if (seatMode.party) return <SeatPrompt {...seatMode} style={styles.header} />;

	const seatedTone = LEVEL_TONES[capacityLevel(seated, capacity)];
	const usageTone = LEVEL_TONES[usageLevel(usage)];
	const used = usage.limit === null ? usage.partiesAdded : `${usage.partiesAdded}/${usage.limit}`;
	return (
		<Stack row gap={isPhone ? "lg" : "xxl"} style={inFooter ? styles.inFooter : styles.header}>
			<Stack grow gap="xs">
				<Stack row wrap style={styles.figures}>
					<Text tabular variant="heading" tone={seatedTone}>
						{seated}/{capacity} seated
					</Text>
					<Text variant={usageTone ? "label" : "caption"} tone={usageTone ?? "muted"}>
						{used} {isPhone ? "this month" : "parties this month"}
					</Text>
				</Stack>
				<Meter share={seated / capacity} tone={seatedTone} />
			</Stack>
			<Toggle
				label="List open"
				text={["List", listOpen ? "open" : "closed"].join(isPhone ? "\n" : " ")}
				variant="label"
				value={listOpen}
				onChange={(open) => act("editRestaurant", { listOpen: open })}
			/>
		</Stack>
	);
}

const useStyles = themedStyles(({ color, space }) => ({
	header: {
		minHeight: 62,
		paddingHorizontal: space.lg,
		paddingVertical: space.xs,
		borderBottomWidth: 1,
		borderColor: color.hairline,
	},
	inFooter: { width: "55%", paddingHorizontal: space.sm },
	figures: {
		alignItems: "baseline",
		justifyContent: "space-between",
		rowGap: 0,
		columnGap: space.xs,
	},
}));
