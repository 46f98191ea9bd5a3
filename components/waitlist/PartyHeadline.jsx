import { memo } from "react";
import { StyleSheet } from "react-native";
import { PARTY_LOOKS } from "../../constants/statuses.js";
import Chip from "../ui/Chip.jsx";
import Icon from "../ui/Icon.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

function PartyHeadline({ party }) {
	return (
		<Stack row>
			<Text variant="heading" numberOfLines={1}>
				{party.name}
			</Text>
			<Stack row gap="xs" role="img" aria-label={`party of ${party.size}`} style={styles.size}>
				<Icon name="people" size={17} tone="amber" />
				<Text variant="heading" tone="amber">
					{party.size}
				</Text>
			</Stack>
			<Chip {...PARTY_LOOKS[party.status]} />
		</Stack>
	);
}

export default memo(PartyHeadline);

const styles = StyleSheet.create({ size: { flexGrow: 1 } });
