import { memo, useCallback, useDeferredValue, useEffect, useState } from "react";
import { themedStyles } from "../../hooks/useTheme.js";
import { onLeavingSeatMode } from "../../stores/useSeatModeStore.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Button from "../ui/Button.jsx";
import Pane from "../ui/Pane.jsx";
import SearchBox from "../ui/SearchBox.jsx";
import Stack from "../ui/Stack.jsx";
import ListSwitch from "./ListSwitch.jsx";
import PartyCards from "./PartyCards.jsx";
import PartySheet from "./PartySheet.jsx";

function PartyList({ columns, besideAdd, onSeat }) {
	const styles = useStyles();
	const [list, setList] = useState("waiting");
	const [search, setSearch] = useState("");
	const searchedFor = useDeferredValue(search);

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
				<ListSwitch value={list} onChange={setList} />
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
