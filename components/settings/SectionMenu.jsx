import { ScrollView } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "../ui/Icon.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

export default function SectionMenu({ sections, current, onChoose }) {
	const styles = useStyles();
	return (
		<ScrollView role="navigation" aria-label="Settings" contentContainerStyle={styles.menu}>
			{sections.map((section) => {
				const isCurrent = section === current;
				return (
					<Touchable
						key={section.title}
						aria-current={isCurrent}
						onPress={() => onChoose(section)}
						style={[styles.item, isCurrent && styles.current]}
					>
						<Icon name={section.icon} size={22} tone={isCurrent || !current ? "amber" : "muted"} />
						<Text variant="strong" tone={isCurrent ? "amber" : "plain"} grow>
							{section.title}
						</Text>
						{!current && <Icon name="chevron-forward" />}
					</Touchable>
				);
			})}
		</ScrollView>
	);
}

const useStyles = themedStyles(({ brand, tone, space, radius }) => ({
	menu: { gap: space.xs, padding: space.md },
	item: {
		minHeight: 54,
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		paddingHorizontal: space.md,
		borderLeftWidth: 4,
		borderColor: "transparent",
		borderRadius: radius.md,
	},
	current: { borderColor: brand.amber, backgroundColor: tone.amber.tint },
}));
