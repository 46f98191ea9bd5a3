import { capacityLevel, seatedGuests } from "@porchlight/domain/tables.js";
import { currentUsage, usageLevel } from "@porchlight/domain/usage.js";
import { memo } from "react";
import { LEVEL_TONES } from "../../constants/statuses.js";
import { useAct } from "../../hooks/useAct.js";
import { useLayout } from "../../hooks/useLayout.js";
import { useProfile, useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import Meter from "../ui/Meter.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import Toggle from "../ui/Toggle.jsx";

/** The figures that a host keeps an eye on. */
function StandFigures({ style }) {
	const styles = useStyles();
	const act = useAct();
	const { isPhone } = useLayout();
	const { capacity, listOpen } = useProfile();
	const seated = useRestaurant(seatedGuests);
	const usage = useRestaurant(currentUsage);

	const seatedTone = LEVEL_TONES[capacityLevel(seated, capacity)];
	const usageTone = LEVEL_TONES[usageLevel(usage)];
	const used = usage.limit === null ? usage.partiesAdded : `${usage.partiesAdded}/${usage.limit}`;
	return (
		<Stack row gap={isPhone ? "lg" : "xxl"} style={style}>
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

export default memo(StandFigures);

const useStyles = themedStyles(({ space }) => ({
	figures: {
		alignItems: "baseline",
		justifyContent: "space-between",
		rowGap: 0,
		columnGap: space.xs,
	},
}));
