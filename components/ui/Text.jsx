import { mapValues } from "@porchlight/domain/lists.js";
import { memo } from "react";
import { Text as PlainText } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";

/** `variant` is one of the theme's type styles, and `tone` one of its inks. */
function Text({ variant = "body", tone = "plain", centered, grow, tabular, style, ...props }) {
	const styles = useStyles();
	return (
		<PlainText
			maxFontSizeMultiplier={1.4}
			style={[
				styles[variant],
				styles[tone],
				centered && styles.centered,
				grow && styles.grow,
				tabular && styles.tabular,
				style,
			]}
			{...props}
		/>
	);
}

export default memo(Text);

const useStyles = themedStyles(({ type, ink }) => ({
	// Static, which spares a browser a layer for each piece of text.
	...mapValues(type, (face) => ({ ...face, position: "static", flexShrink: 1 })),
	...mapValues(ink, (color) => ({ color })),
	centered: { textAlign: "center" },
	grow: { flex: 1 },
	tabular: { fontVariant: ["tabular-nums"] },
}));
