import { countOf } from "@porchlight/domain/text.js";
import { memo } from "react";
import { useSyncState } from "../../hooks/useRestaurant.js";
import { useIsOnline, useSetAside, useUnsentCount } from "../../hooks/useSyncStatus.js";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import { openSheet } from "../../stores/useSheetStore.js";
import Fact from "../ui/Fact.jsx";
import Icon from "../ui/Icon.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import AttentionSheet from "./AttentionSheet.jsx";

/** The strips under the title bar. With nothing wrong there are none. */
function SyncStatus() {
	const styles = useStyles();
	const { tinted } = useTheme();
	const online = useIsOnline();
	const unsent = useUnsentCount();
	const toReview = useSetAside().length;
	const cannotStore = useSyncState(({ storageProblem }) => storageProblem === "write");
	return (
		<>
			{!online && (
				<Stack row wrap role="status" style={[styles.strip, tinted.amber]}>
					<Fact icon="cloud-offline" tone="amber">
						Offline — texts queued
					</Fact>
					{unsent > 0 && <Text variant="caption">{countOf(unsent, "change")} waiting</Text>}
				</Stack>
			)}
			{cannotStore && (
				<Stack row role="alert" style={[styles.strip, tinted.red]}>
					<Fact icon="warning" tone="red">
						This device can’t save. Free some space, and keep Porchlight open until it’s online.
					</Fact>
				</Stack>
			)}
			{toReview > 0 && (
				<Touchable
					onPress={() => openSheet(<AttentionSheet />)}
					style={[styles.strip, styles.review, tinted.red]}
				>
					<Fact icon="alert-circle" tone="red">
						{countOf(toReview, "change")} to review
					</Fact>
					<Icon name="chevron-forward" size={16} tone="red" />
				</Touchable>
			)}
		</>
	);
}

export default memo(SyncStatus);

const useStyles = themedStyles(({ space, target }) => ({
	strip: {
		justifyContent: "center",
		rowGap: 0,
		paddingHorizontal: space.lg,
		paddingVertical: 6,
		borderBottomWidth: 1,
	},
	review: { minHeight: target, flexDirection: "row", alignItems: "center", gap: space.xs },
}));
