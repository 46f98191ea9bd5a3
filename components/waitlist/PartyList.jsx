import { isUnread } from "@porchlight/domain/messages.js";
import {
	doneParties,
	matchesSearch,
	openParties,
	partiesOnList,
} from "@porchlight/domain/parties.js";
import { useCallback, useDeferredValue, useState } from "react";
import { FlatList, View } from "react-native";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Badge from "../ui/Badge.jsx";
import Button from "../ui/Button.jsx";
import Pills from "../ui/Pills.jsx";
import SearchBox from "../ui/SearchBox.jsx";
import Stack from "../ui/Stack.jsx";
import NoParties from "./NoParties.jsx";
import PartyCard from "./PartyCard.jsx";
import PartySheet from "./PartySheet.jsx";

const LISTS = { waiting: partiesOnList, done: doneParties };

function countUnreadInDone(view) {
	const listed = new Set(partiesOnList(view).map(({ id }) => id));
	return view.messages.filter((message) => isUnread(message) && !listed.has(message.partyId))
		.length;
}

export default function PartyList({ columns = 1, onSeat, style }) {
	const styles = useStyles();
	const [list, setList] = useState("waiting");
	const [search, setSearch] = useState("");
	const matching = useRestaurant((view, now) =>
		LISTS[list](view, now).filter((party) => !search || matchesSearch(party, search)),
	);
	const [openCount, unreadInDone] = useRestaurant((view) => [
		openParties(view).length,
		countUnreadInDone(view),
	]);
	// A row leaves a frame late, so that drawing the one that scrolls in does not hold up the tap.
	const settled = useDeferredValue(matching);
	const shown = matching.length < settled.length ? settled : matching;

	const renderItem = useCallback(
		({ item }) => <PartyCard party={item} columns={columns} onSeat={onSeat} />,
		[columns, onSeat],
	);

	function showWholeList() {
		setList("waiting");
		setSearch("");
	}

	return (
		<Stack gap="none" style={style}>
			<Stack row gap="xs" style={styles.tools}>
				<View>
					<Pills
						label="List"
						value={list}
						onChange={setList}
						options={[
							{ value: "waiting", label: `Waiting ${openCount}` },
							{ value: "done", label: "Done" },
						]}
					/>
					<Badge count={unreadInDone} />
				</View>
				<SearchBox
					label="Find by name or phone"
					placeholder="Find"
					value={search}
					onChange={setSearch}
					style={styles.search}
				/>
			</Stack>
			<FlatList
				key={`${columns} ${list}`}
				data={shown}
				numColumns={columns}
				renderItem={renderItem}
				ListEmptyComponent={<NoParties list={list} search={search} />}
				initialNumToRender={6}
				maxToRenderPerBatch={4}
				windowSize={3}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.cards}
			/>
			<View style={styles.footer}>
				<Button
					main
					icon="add"
					label="Add party"
					onPress={() => openSheet(<PartySheet onAdded={showWholeList} />)}
				/>
			</View>
		</Stack>
	);
}

const useStyles = themedStyles(({ color, space }) => ({
	tools: { minHeight: 62, paddingHorizontal: space.md },
	search: { flex: 1 },
	cards: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
	footer: {
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderTopWidth: 1,
		borderColor: color.hairline,
	},
}));
