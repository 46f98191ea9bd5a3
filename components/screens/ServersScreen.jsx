import { isRunning } from "@porchlight/domain/shifts.js";
import { useState } from "react";
import { View } from "react-native";
import { useLayout } from "../../hooks/useLayout.js";
import { useIsManager, useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { openSheet } from "../../stores/useSheetStore.js";
import SectionMap from "../servers/SectionMap.jsx";
import ServerSheet from "../servers/ServerSheet.jsx";
import ShiftList from "../servers/ShiftList.jsx";
import Button from "../ui/Button.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

export default function ServersScreen() {
	const styles = useStyles();
	const { isWide } = useLayout();
	const isManager = useIsManager();
	const [assigningId, setAssigningId] = useState(null);
	const assigning = useRestaurant((view) =>
		view.shifts.find((shift) => isManager && shift.id === assigningId && isRunning(shift)),
	);
	return (
		<View style={[styles.fill, isWide && styles.sideBySide]}>
			<SectionMap shift={assigning} onAssign={setAssigningId} style={styles.fill} />
			<View style={isWide ? styles.beside : styles.fill}>
				<Stack row style={[styles.heading, !isWide && styles.underMap]}>
					<Text variant="title" grow role="heading" aria-level={2}>
						Today’s shifts
					</Text>
					{isManager && (
						<Button
							tone="amber"
							icon="add"
							label="Add server"
							onPress={() => openSheet(<ServerSheet />)}
						/>
					)}
				</Stack>
				<ShiftList assigningId={assigning?.id} onAssign={setAssigningId} />
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ color, space, listPane }) => ({
	fill: { flex: 1 },
	sideBySide: { flexDirection: "row-reverse" },
	beside: listPane,
	heading: {
		minHeight: 59,
		paddingLeft: space.lg,
		paddingRight: space.md,
		borderBottomWidth: 1,
		borderColor: color.hairline,
	},
	underMap: { borderTopWidth: 1 },
}));
