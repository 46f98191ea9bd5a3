import { mayActAs } from "@porchlight/domain/roles.js";
import { useState } from "react";
import { View } from "react-native";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useLayout } from "../../hooks/useLayout.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { themedStyles } from "../../hooks/useTheme.js";
import SectionMenu from "../settings/SectionMenu.jsx";
import { SECTIONS } from "../settings/sections.js";
import IconButton from "../ui/IconButton.jsx";
import Page from "../ui/Page.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

const WIDTH_FOR_SIDE_PANE = 700;

export default function SettingsScreen() {
	const styles = useStyles();
	const hasSidePane = useLayout().width >= WIDTH_FOR_SIDE_PANE;
	const sections = useRestaurant((view) =>
		SECTIONS.filter(({ role }) => mayActAs(view.role, role)),
	);
	const [chosen, setChosen] = useState(null);
	// A section that has been left stays mounted, so that what was typed in it is still there.
	const [visited, setVisited] = useState([]);
	const current =
		sections.find((section) => section === chosen) ?? (hasSidePane ? sections[0] : null);

	function choose(section) {
		setVisited([...new Set([...visited, current])]);
		setChosen(section);
	}

	useBackButton(!hasSidePane && current, () => choose(null));

	return (
		<View style={styles.panes}>
			{(hasSidePane || !current) && (
				<View style={hasSidePane ? styles.side : styles.fill}>
					<SectionMenu sections={sections} current={current} onChoose={choose} />
				</View>
			)}
			{sections
				.filter((section) => section === current || visited.includes(section))
				.map((section) => (
					<View key={section.title} style={section === current ? styles.fill : styles.away}>
						<Page>
							<Stack row gap="md">
								{!hasSidePane && (
									<IconButton
										icon="chevron-back"
										label="All settings"
										onPress={() => choose(null)}
									/>
								)}
								<Text variant="figure" role="heading" aria-level={2}>
									{section.title}
								</Text>
							</Stack>
							<section.Content />
						</Page>
					</View>
				))}
		</View>
	);
}

const useStyles = themedStyles(({ color }) => ({
	panes: { flex: 1, flexDirection: "row" },
	side: {
		width: 280,
		borderRightWidth: 1,
		borderColor: color.hairline,
		backgroundColor: color.card,
	},
	fill: { flex: 1 },
	away: { display: "none" },
}));
