import { View } from "react-native";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import Furniture from "../floor/Furniture.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

const PICTURE = { width: 62, height: 44 };
const CHAIRS = 34;

export default function PresetTile({ preset, chosen, style, ...touch }) {
	const styles = useStyles();
	const { tone, tinted } = useTheme();
	const { w, h } = preset;
	const scale = Math.min(0.32, PICTURE.width / (w + CHAIRS), PICTURE.height / (h + CHAIRS));
	const { ink, edge } = chosen ? tone.amber : tone.blue;
	return (
		<Touchable style={[styles.tile, chosen && tinted.amber, style]} {...touch}>
			<View style={styles.picture}>
				<View style={{ width: w, height: h, flexShrink: 0, transform: [{ scale }] }}>
					<Furniture
						borderWidth={5}
						pieces={[
							{
								table: { ...preset, x: 0, y: 0, rotation: 0 },
								fill: edge,
								border: ink,
								chairs: ink,
							},
						]}
					/>
				</View>
			</View>
			<Text
				variant="caption"
				tone={chosen ? "amber" : "muted"}
				numberOfLines={1}
				style={styles.name}
			>
				{preset.name}
			</Text>
		</Touchable>
	);
}

const useStyles = themedStyles(({ space, radius }) => ({
	tile: {
		alignItems: "center",
		gap: 2,
		padding: space.xs,
		borderWidth: 1,
		borderColor: "transparent",
		borderRadius: radius.md,
	},
	// Five have to fit across a phone at any text size.
	name: { fontSize: 13 },
	picture: {
		...PICTURE,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		pointerEvents: "none",
	},
}));
