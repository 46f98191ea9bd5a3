import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme.js";
import Mark from "../ui/Mark.jsx";
import Page from "../ui/Page.jsx";
import Screen from "../ui/Screen.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

/** The lamplit frame of the screens that come before a restaurant is open. */
export default function Welcome({ title, subtitle, maxWidth = 460, children }) {
	const { brand } = useTheme();
	return (
		<Screen>
			<Svg aria-hidden width="100%" height="100%" style={styles.glow}>
				<Defs>
					<RadialGradient id="glow" cx="50%" cy="28%" r="55%">
						<Stop offset="0" stopColor={brand.amber} stopOpacity={0.16} />
						<Stop offset="1" stopColor={brand.amber} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect width="100%" height="100%" fill="url(#glow)" />
			</Svg>
			<Page centered maxWidth={maxWidth}>
				<Stack style={styles.heading}>
					<Mark size={72} />
					<Text variant="brand" centered role="heading">
						{title}
					</Text>
					<Text tone="muted" centered>
						{subtitle}
					</Text>
				</Stack>
				{children}
			</Page>
		</Screen>
	);
}

const styles = StyleSheet.create({
	glow: { position: "absolute" },
	heading: { alignItems: "center", marginBottom: 8 },
});
