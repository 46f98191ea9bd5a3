import { isUnread } from "@porchlight/domain/messages.js";
import { openParties, partiesOnList } from "@porchlight/domain/parties.js";
import { memo, useCallback, useDeferredValue, useEffect, useState } from "react";
import { View } from "react-native";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import { onLeavingSeatMode } from "../../stores/useSeatModeStore.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Badge from "../ui/Badge.jsx";
import Button from "../ui/Button.jsx";
import Pane from "../ui/Pane.jsx";
import Pills from "../ui/Pills.jsx";
import SearchBox from "../ui/SearchBox.jsx";
import Stack from "../ui/Stack.jsx";
import PartyCards from "./PartyCards.jsx";
import PartySheet from "./PartySheet.jsx";

function countUnreadInDone(view) {
	const listed = new Set(partiesOnList(view).map(({ id }) => id));
	return view.messages.filter((message) => isUnread(message) && !listed.has(message.partyId))
		.length;
}

function PartyList({ columns, besideAdd, onSeat }) {
	const styles = useStyles();
	const [list, setList] = useState("waiting");
	const [search, setSearch] = useState("");
	const searchedFor = useDeferredValue(search);
	const [openCount, unreadInDone] = useRestaurant((view) => [
		openParties(view).length,
		countUnreadInDone(view),
	]);

	// A party that was looked up to be seated would leave "No match" behind.
	useEffect(() => onLeavingSeatMode(() => setSearch("")), []);

	const addParty = useCallback(() => {
		function showWholeList() {
			setList("waiting");
			setSearch("");
		}
		openSheet(<PartySheet onAdded={showWholeList} />);
	}, []);

	return (
		<Stack grow gap="none">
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
			<Stack grow>
				{["waiting", "done"].map((name) => (
					<Pane key={name} shown={name === list}>
						<PartyCards
							list={name}
							search={name === list ? searchedFor : ""}
							columns={columns}
							onSeat={onSeat}
						/>
					</Pane>
				))}
			</Stack>
			<Stack row style={styles.footer}>
				{besideAdd}
				<Button main grow icon="add" label="Add party" onPress={addParty} />
			</Stack>
		</Stack>
	);
}

export default memo(PartyList);

const useStyles = themedStyles(({ color, space }) => ({
	tools: { minHeight: 62, paddingHorizontal: space.md },
	search: { flex: 1 },
	footer: {
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderTopWidth: 1,
		borderColor: color.hairline,
	},
}));
