import { Text } from "react-native";
import { TEXT_SCALES, themeFor } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import { setPreferences, usePreferencesStore } from "../../stores/usePreferencesStore.js";
import Card from "../ui/Card.jsx";
import Icon from "../ui/Icon.jsx";
import Stack from "../ui/Stack.jsx";
import Swatch from "./Swatch.jsx";

const SCHEMES = { dark: ["Dark", "moon"], light: ["Light", "sunny"] };
const SIZE_NAMES = { regular: "Regular", large: "Large", largest: "Largest" };

export default function AppearanceSection() {
	const { scheme, textSize } = usePreferencesStore();
	const { color, font } = useTheme();
	return (
		<>
			<Card icon="color-palette-outline" title="Theme" subtitle="For this device only.">
				<Stack row role="radiogroup" aria-label="Theme">
					{Object.entries(SCHEMES).map(([value, [label, icon]]) => (
						<Swatch
							key={value}
							label={label}
							chosen={value === scheme}
							background={themeFor(value, textSize).color.page}
							onPress={() => setPreferences({ scheme: value })}
						>
							<Icon name={icon} size={26} color={themeFor(value, textSize).ink.amber} />
						</Swatch>
					))}
				</Stack>
			</Card>
			<Card icon="text-outline" title="Text size" subtitle="Larger text reads from further away.">
				<Stack row role="radiogroup" aria-label="Text size">
					{Object.entries(TEXT_SCALES).map(([value, scale]) => (
						<Swatch
							key={value}
							label={SIZE_NAMES[value]}
							chosen={value === textSize}
							background={color.page}
							onPress={() => setPreferences({ textSize: value })}
						>
							<Text style={{ color: color.text, fontFamily: font.bold, fontSize: 17 * scale ** 2 }}>
								Aa
							</Text>
						</Swatch>
					))}
				</Stack>
			</Card>
		</>
	);
}
