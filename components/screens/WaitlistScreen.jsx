import { Keyboard, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { useLayout } from "../../hooks/useLayout.js";
import { useOpenEditor } from "../../hooks/useOpenEditor.js";
import { useSync } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { enterSeatMode } from "../../stores/useSeatModeStore.js";
import { showToast } from "../../stores/useToastStore.js";
import LiveFloor from "../floor/LiveFloor.jsx";
import { WHY_DRAW } from "../floor/NoTables.jsx";
import { askToConfirm } from "../ui/ConfirmSheet.jsx";
import PartyList from "../waitlist/PartyList.jsx";
import PhoneStand from "../waitlist/PhoneStand.jsx";
import StandHeader from "../waitlist/StandHeader.jsx";

const WIDTH_FOR_TWO_COLUMNS = 720;

export default function WaitlistScreen() {
	const styles = useStyles();
	const { isPhone, isWide, width } = useLayout();
	const sync = useSync();
	const openEditor = useOpenEditor();

	const startSeating = useLatestCallback((party) => {
		const { tables, role } = sync.view();
		const noTables = { title: "No tables yet", body: WHY_DRAW[role] };
		if (tables.length > 0) {
			// After a search it would cover the map.
			Keyboard.dismiss();
			enterSeatMode(party);
		} else if (role === "manager") {
			askToConfirm({ ...noTables, confirmLabel: "Draw your floor", onConfirm: openEditor });
		} else {
			showToast({ ...noTables, tone: "amber" });
		}
	});

	if (isPhone) return <PhoneStand onSeat={startSeating} />;

	return (
		<View style={[styles.fill, isWide && styles.sideBySide]}>
			<View style={isWide ? styles.listBeside : styles.listAbove}>
				<PartyList
					columns={!isWide && width >= WIDTH_FOR_TWO_COLUMNS ? 2 : 1}
					onSeat={startSeating}
				/>
			</View>
			<View style={styles.fill}>
				<StandHeader />
				<LiveFloor />
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ color, listPane }) => ({
	fill: { flex: 1 },
	sideBySide: { flexDirection: "row" },
	listBeside: listPane,
	listAbove: { flex: 1, borderBottomWidth: 1, borderColor: color.hairline },
}));
