import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Stack from "./Stack.jsx";
import Text from "./Text.jsx";

/** A tinted line that shows only when there is a `message`. */
export default function Notice({ message, tone = "red", children }) {
	const styles = useStyles();
	const { tinted } = useTheme();
	useAnnouncement(message);
	if (!message) return null;
	return (
		<Stack row role="alert" style={[styles.notice, tinted[tone]]}>
			<Icon name={tone === "red" ? "alert-circle" : "information-circle"} tone={tone} />
			<Text grow>{message}</Text>
			{children}
		</Stack>
	);
}

const useStyles = themedStyles(({ space, radius }) => ({
	notice: { padding: space.md, borderWidth: 1, borderRadius: radius.md },
}));
