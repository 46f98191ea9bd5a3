import { seatCount, TABLE_STATE_NAMES, TABLE_STATES } from "@porchlight/domain/tables.js";
import { countOf } from "@porchlight/domain/text.js";
import { TABLE_LOOKS } from "../../constants/statuses.js";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import { useSections, useShowsSections } from "../../hooks/useSections.js";
import { themedStyles } from "../../hooks/useTheme.js";
import Avatar from "../servers/Avatar.jsx";
import Icon from "../ui/Icon.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

/** Each figure reads the tables for itself, so that a seating draws only those that change. */
function Figure({ of }) {
	return (
		<Text variant="caption" tone="muted">
			{useRestaurant((view) => of(view.tables))}
		</Text>
	);
}

const countIn = (state) => (tables) =>
	`${tables.filter((table) => table.state === state).length} ${TABLE_STATE_NAMES[state].toLowerCase()}`;

export default function Legend() {
	const showSections = useShowsSections();
	const styles = useStyles();
	const hasTables = useRestaurant((view) => view.tables.length > 0);
	const servers = [...new Set(useSections().values())];
	if (!hasTables) return null;
	return (
		<Stack style={styles.legend}>
			{showSections && (
				<Stack row wrap style={styles.line}>
					{servers.map((server) => (
						<Stack key={server.id} row gap="xs" style={styles.server}>
							<Avatar server={server} small />
							<Text variant="caption" numberOfLines={1}>
								{server.name}
							</Text>
						</Stack>
					))}
					{servers.length === 0 && (
						<Text variant="caption" tone="muted">
							No server has a section yet.
						</Text>
					)}
				</Stack>
			)}
			<Stack row wrap style={styles.line}>
				{TABLE_STATES.map((state) => (
					<Stack key={state} row gap="xs">
						<Icon name={TABLE_LOOKS[state].icon} size={14} tone={TABLE_LOOKS[state].tone} />
						<Figure of={countIn(state)} />
					</Stack>
				))}
				<Figure of={(tables) => countOf(seatCount(tables), "seat")} />
			</Stack>
		</Stack>
	);
}

const useStyles = themedStyles(({ color, space }) => ({
	legend: {
		minHeight: 67,
		justifyContent: "center",
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
		borderTopWidth: 1,
		borderColor: color.hairline,
	},
	line: { columnGap: space.lg, rowGap: space.xs },
	server: { maxWidth: 180 },
}));
