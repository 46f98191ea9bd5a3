import { findById } from "@porchlight/domain/lists.js";
import { isOpen, isPastQuote } from "@porchlight/domain/parties.js";
import { elapsedMinutes, formatClock, formatMinutes } from "@porchlight/domain/time.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import Fact from "../ui/Fact.jsx";
import Stack from "../ui/Stack.jsx";

const ago = (minutes) => (minutes ? `${formatMinutes(minutes)} ago` : "just now");

function PartyFacts({ party, textFailed }) {
	const open = isOpen(party);
	const { waited, late, notified, closed, table } = useRestaurant((view, now) => ({
		waited: formatMinutes(elapsedMinutes(party.createdAt, party.closedAt ?? now)),
		late: open && isPastQuote(party, now),
		notified: open && party.notifiedAt && ago(elapsedMinutes(party.notifiedAt, now)),
		closed: party.closedAt && formatClock(party.closedAt, view.restaurant),
		table: party.tableId && findById(view.tables, party.tableId)?.label,
	}));
	return (
		<Stack row wrap style={styles.facts}>
			<Fact tabular icon={late ? "alarm" : "time-outline"} tone={late ? "red" : "plain"}>
				{waited}
				{late && ", past quote"}
			</Fact>
			<Fact icon="hourglass-outline">Quoted {party.quotedMin}</Fact>
			{party.source === "remote" ? (
				<Fact icon="globe-outline">Remote</Fact>
			) : (
				<Fact icon="walk">Walk-in</Fact>
			)}
			{notified && <Fact icon="notifications-outline">Notified {notified}</Fact>}
			{party.status === "confirmed" && (
				<Fact icon="checkmark-circle" tone="green">
					On my way
				</Fact>
			)}
			{closed && <Fact icon="log-out-outline">{table ? `${table} at ${closed}` : closed}</Fact>}
			{open && !party.phone && <Fact icon="megaphone-outline">No phone</Fact>}
			{open && party.optedOut && (
				<Fact icon="megaphone-outline" tone="amber">
					Opted out of texts
				</Fact>
			)}
			{open && textFailed && (
				<Fact icon="alert-circle" tone="red">
					Text failed
				</Fact>
			)}
			{party.notes !== "" && (
				<Fact icon="document-text-outline" lines={3}>
					{party.notes}
				</Fact>
			)}
		</Stack>
	);
}

export default memo(PartyFacts);

const styles = StyleSheet.create({ facts: { columnGap: 12, rowGap: 2 } });
