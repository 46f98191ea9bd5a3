import { reasonToKeep } from "@porchlight/domain/rules/layout.js";
import { StyleSheet } from "react-native";
import Fact from "../ui/Fact.jsx";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import AlignTools from "./AlignTools.jsx";
import FrameFields from "./FrameFields.jsx";
import LabelField from "./LabelField.jsx";
import PlaceFields from "./PlaceFields.jsx";
import SeatingFields from "./SeatingFields.jsx";

/** With several tables selected, the fields show the first one's values and set them all. */
export default function SelectionPanel({ selection, ids, overlapping, actions }) {
	const [table] = selection;
	const isSingle = selection.length === 1;
	const whyKept = reasonToKeep(selection);
	return (
		<>
			<Stack row>
				<Text variant="title" tone="amber" grow role="heading" aria-level={2} numberOfLines={1}>
					{isSingle ? `Table ${table.label}` : `${selection.length} tables`}
				</Text>
				<IconButton icon="copy-outline" label="Duplicate" onPress={actions.duplicate} />
				<IconButton
					icon="trash-outline"
					tone="red"
					label="Delete"
					disabled={Boolean(whyKept)}
					onPress={actions.remove}
				/>
			</Stack>
			{whyKept && <Fact icon="lock-closed-outline">{whyKept}</Fact>}
			<Stack row wrap style={styles.columns}>
				<Stack gap="md" style={styles.column}>
					{isSingle ? (
						<LabelField key={table.id} table={table} />
					) : (
						<AlignTools count={selection.length} actions={actions} />
					)}
					<SeatingFields ids={ids} seats={table.seats} shape={table.shape} actions={actions} />
				</Stack>
				<Stack style={styles.column}>
					<FrameFields
						ids={ids}
						w={table.w}
						h={table.h}
						rotation={table.rotation}
						actions={actions}
					/>
					<PlaceFields roomId={table.roomId} actions={actions} />
				</Stack>
			</Stack>
			{/* Last, so that it does not push a button from under the finger as it comes and goes. */}
			{selection.some(({ id }) => overlapping.has(id)) && (
				<Fact icon="warning" tone="red">
					Overlaps another table
				</Fact>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	columns: { alignItems: "flex-start", columnGap: 24, rowGap: 16 },
	column: { flexGrow: 1, flexBasis: 280 },
});
