import { ActivityIndicator } from "react-native";
import { useIsOnline, useIsSlow } from "../../hooks/useSyncStatus.js";
import { useTheme } from "../../hooks/useTheme.js";

export default function SlowSpinner() {
	const { ink } = useTheme();
	const online = useIsOnline();
	const slow = useIsSlow();
	return online && slow && <ActivityIndicator aria-label="Syncing" color={ink.amber} />;
}
