import { calendarDay, formatHour } from "@porchlight/domain/time.js";
import moment from "moment";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useProfile } from "../../hooks/useRestaurant.js";
import Card from "../ui/Card.jsx";
import EmptyState from "../ui/EmptyState.jsx";
import Stack from "../ui/Stack.jsx";
import Chart from "./Chart.jsx";
import GuestsByServer from "./GuestsByServer.jsx";
import Headlines from "./Headlines.jsx";
import Heatmap from "./Heatmap.jsx";
import { COUNT, MINUTES, PERCENT } from "./units.js";

const WAITS = [
	{ yKey: "avgWaitMin", label: "Average", tone: "amber" },
	{ yKey: "medianWaitMin", label: "Median", tone: "blue" },
];
const PARTIES = [{ yKey: "parties", label: "Parties", tone: "amber" }];
const NO_SHOWS = [{ yKey: "noShowRate", label: "No-shows", tone: "rose" }];
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

function Report({ report }) {
	const restaurant = useProfile();
	const { totals, byServer, heatmap } = report;
	if (totals.parties === 0 && byServer.length === 0) {
		return (
			<EmptyState
				icon="stats-chart-outline"
				title="Not enough history yet."
				body="Waits and busy hours show up here as soon as you add and seat parties."
			/>
		);
	}

	const hadParties = (row) => row.parties > 0;
	const hours = report.byHour
		.slice(report.byHour.findIndex(hadParties), report.byHour.findLastIndex(hadParties) + 1)
		.map((row) => ({ ...row, label: formatHour(row.hour, restaurant) }));
	const weekdays = MONDAY_FIRST.map((day) => ({
		...report.byWeekday[day],
		label: moment.weekdaysShort(day),
	}));
	const days = report.byDay.map((row) => ({
		...row,
		label: calendarDay(row.date).format("MMM D"),
	}));

	return (
		<>
			<Headlines totals={totals} />
			<Stack row wrap gap="lg" style={styles.cards}>
				<Card title="Wait by hour" style={styles.card}>
					<Chart rows={hours} series={WAITS} unit={MINUTES} empty="No waits in this range." />
				</Card>
				<Card title="Wait by weekday" style={styles.card}>
					<Chart rows={weekdays} series={WAITS} unit={MINUTES} empty="No waits in this range." />
				</Card>
				<Card title="Parties a day" style={styles.card}>
					<Chart rows={days} series={PARTIES} unit={COUNT} empty="No parties in this range." />
				</Card>
				<Card title="No-show rate" style={styles.card}>
					<Chart rows={days} series={NO_SHOWS} unit={PERCENT} empty="No no-shows in this range." />
				</Card>
				{hours.length > 0 && (
					<Card
						title="When parties arrive"
						subtitle="Parties in each hour, over the whole range"
						style={styles.card}
					>
						<Heatmap counts={heatmap} weekdays={weekdays} hours={hours.filter(hadParties)} />
					</Card>
				)}
				<Card
					title="Guests by server"
					subtitle="Including guests seated without a wait"
					style={styles.card}
				>
					<GuestsByServer servers={byServer} />
				</Card>
			</Stack>
		</>
	);
}

export default memo(Report);

const styles = StyleSheet.create({
	cards: { alignItems: "stretch" },
	card: { flexGrow: 1, flexShrink: 1, flexBasis: 460 },
});
