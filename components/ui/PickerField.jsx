import { foldForSearch } from "@porchlight/domain/text.js";
import { useState } from "react";
import { useController } from "react-hook-form";
import { themedStyles } from "../../hooks/useTheme.js";
import Field from "./Field.jsx";
import Icon from "./Icon.jsx";
import SearchBox from "./SearchBox.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const MOST_SHOWN = 6;

/** A choice from a long list of `{ value, label, detail? }`, found by typing part of it. */
export default function PickerField({ form, name, label, options, searchHint }) {
	const styles = useStyles();
	const { field, fieldState } = useController({ control: form.control, name });
	const [search, setSearch] = useState(null);
	const isOpen = search !== null;
	const chosen = options.find((option) => option.value === field.value)?.label ?? field.value;

	function choose(value) {
		field.onChange(value);
		setSearch(null);
	}

	const matches = isOpen
		? options.filter(({ label, detail = "" }) =>
				foldForSearch(label + detail).includes(foldForSearch(search)),
			)
		: [];

	return (
		<Field label={label} error={fieldState.error?.message}>
			<Touchable
				aria-label={`${label}: ${chosen}`}
				aria-expanded={isOpen}
				onPress={() => setSearch(isOpen ? null : "")}
				style={[styles.row, styles.current]}
			>
				<Text variant="input" grow numberOfLines={1}>
					{chosen}
				</Text>
				<Icon name={isOpen ? "chevron-up" : "chevron-down"} />
			</Touchable>
			{isOpen && (
				<Stack gap="none" style={styles.list}>
					<SearchBox autoFocus label={searchHint} value={search} onChange={setSearch} />
					{matches.slice(0, MOST_SHOWN).map((option) => (
						<Touchable key={option.value} onPress={() => choose(option.value)} style={styles.row}>
							<Text grow>{option.label}</Text>
							<Text variant="caption" tone="muted">
								{option.detail}
							</Text>
						</Touchable>
					))}
					{matches.length === 0 && (
						<Text tone="muted" style={styles.note}>
							Nothing matches that.
						</Text>
					)}
					{matches.length > MOST_SHOWN && (
						<Text variant="caption" tone="muted" style={styles.note}>
							Type to find the other {matches.length - MOST_SHOWN}.
						</Text>
					)}
				</Stack>
			)}
		</Field>
	);
}

const useStyles = themedStyles(({ color, panel, space, radius }) => ({
	row: {
		minHeight: 48,
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		paddingHorizontal: space.md,
	},
	current: {
		borderWidth: 1,
		borderColor: color.outline,
		borderRadius: radius.md,
		backgroundColor: color.raised,
	},
	list: { ...panel, padding: space.sm },
	note: { padding: space.md },
}));
