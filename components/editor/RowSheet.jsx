import { DEFAULT_PRESET, PRESETS } from "@porchlight/domain/floor/presets.js";
import { tableRow } from "@porchlight/domain/inputs.js";
import { LIMITS } from "@porchlight/domain/limits.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useCheckedForm } from "../../hooks/useCheckedForm.js";
import { closeSheet } from "../../stores/useSheetStore.js";
import FieldPair from "../ui/FieldPair.jsx";
import FormSheet from "../ui/FormSheet.jsx";
import NumberField from "../ui/NumberField.jsx";
import Pills from "../ui/Pills.jsx";
import Stack from "../ui/Stack.jsx";
import TextField from "../ui/TextField.jsx";
import PresetTile from "./PresetTile.jsx";

const ROW_DIRECTIONS = [
	{ value: "across", label: "Across", icon: "arrow-forward" },
	{ value: "down", label: "Down", icon: "arrow-down" },
];

export default function RowSheet({ label, onAdd }) {
	const [preset, setPreset] = useState(DEFAULT_PRESET);
	const [direction, setDirection] = useState("across");
	const form = useCheckedForm(tableRow, { defaultValues: { count: 5, label } }, (row) => {
		if (onAdd(preset, { ...row, direction })) closeSheet();
	});
	return (
		<FormSheet
			form={form}
			unsaved={false}
			title="Add a row of tables"
			subtitle="They're numbered on from the first label."
			submitLabel="Add tables"
		>
			<Stack row wrap gap="none" role="radiogroup" aria-label="Kind of table">
				{PRESETS.map((kind) => (
					<PresetTile
						key={kind.name}
						preset={kind}
						chosen={kind === preset}
						role="radio"
						aria-checked={kind === preset}
						onPress={() => setPreset(kind)}
						style={styles.kind}
					/>
				))}
			</Stack>
			<FieldPair>
				<NumberField form={form} name="count" label="How many" min={1} max={LIMITS.tablesInRow} />
				<TextField form={form} name="label" label="First label" autoCapitalize="characters" />
			</FieldPair>
			<Pills
				fill
				label="Direction"
				options={ROW_DIRECTIONS}
				value={direction}
				onChange={setDirection}
			/>
		</FormSheet>
	);
}

const styles = StyleSheet.create({
	kind: { width: "20%", paddingHorizontal: 0 },
});
