import { findById } from "@porchlight/domain/lists.js";
import { doneParties, matchesSearch, partiesOnList } from "@porchlight/domain/parties.js";
import { memo, useDeferredValue } from "react";
import { FlatList } from "react-native";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import NoParties from "./NoParties.jsx";
import PartyCard from "./PartyCard.jsx";

const LISTS = { waiting: partiesOnList, done: doneParties };

function PartyCards({ list, search, columns, onSeat }) {
	const styles = useStyles();
	const matching = useRestaurant((view, now) =>
		LISTS[list](view, now).filter((party) => !search || matchesSearch(party, search)),
	);
	// A row that leaves is emptied at once. The list then takes its time over drawing the one that moves up.
	const settled = useDeferredValue(matching);
	const rows = matching.length < settled.length ? settled : matching;

	function renderItem({ item }) {
		const party = findById(matching, item.id);
		return party ? <PartyCard party={party} columns={columns} onSeat={onSeat} /> : null;
	}

	return (
		<FlatList
			key={columns}
			data={rows}
			numColumns={columns}
			renderItem={renderItem}
			ListEmptyComponent={<NoParties list={list} search={search} />}
			initialNumToRender={6}
			maxToRenderPerBatch={2}
			windowSize={3}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.cards}
		/>
	);
}

export default memo(PartyCards);

const useStyles = themedStyles(({ space }) => ({
	cards: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
}));
