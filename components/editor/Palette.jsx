import { PRESETS } from "@porchlight/domain/floor/presets.js";
import { memo } from "react";
import { ScrollView } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Button from "../ui/Button.jsx";
import Stack from "../ui/Stack.jsx";
import PresetTile from "./PresetTile.jsx";

function Palette({ onAdd, onAddRow }) {
	const styles = useStyles();
	return (
		<Stack row role="toolbar" aria-label="Add tables" style={styles.palette}>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.presets}
			>
				{PRESETS.map((preset) => (
					<PresetTile
						key={preset.name}
						preset={preset}
						aria-label={`Add ${preset.name}`}
						onPress={() => onAdd(preset)}
					/>
				))}
			</ScrollView>
			<Button
				tone="amber"
				icon="add"
				label="Row"
				aria-label="Add row"
				onPress={onAddRow}
				style={styles.row}
			/>
		</Stack>
	);
}

export default memo(Palette);

const useStyles = themedStyles(({ color, space }) => ({
	palette: {
		paddingRight: space.md,
		borderTopWidth: 1,
		borderColor: color.hairline,
		backgroundColor: color.card,
	},
	row: { gap: 0, paddingHorizontal: space.sm },
	presets: { flexGrow: 1, justifyContent: "space-around", padding: space.xs },
}));
