import { doneParties, matchesSearch, partiesOnList } from "@porchlight/domain/parties.js";
import { memo, useCallback, useDeferredValue } from "react";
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
	// Rows come and go just after the rest of a tap's change, because each time a new one is drawn.
	const settled = useDeferredValue(matching);
	const shown = matching.length === settled.length ? matching : settled;

	const renderItem = useCallback(
		({ item }) => <PartyCard party={item} columns={columns} onSeat={onSeat} />,
		[columns, onSeat],
	);

	return (
		<FlatList
			key={columns}
			data={shown}
			numColumns={columns}
			renderItem={renderItem}
			ListEmptyComponent={<NoParties list={list} search={search} />}
			initialNumToRender={6}
			maxToRenderPerBatch={2}
			windowSize={3}
			strictMode
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.cards}
		/>
	);
}

export default memo(PartyCards);

const useStyles = themedStyles(({ space }) => ({
	cards: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
}));
