import { mapValues } from "@porchlight/domain/lists.js";
import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";

/** Lays children out down the page, or along a `row`, with one of the theme's spaces between them. */
export default function Stack({ row, wrap, grow, gap = "sm", style, ...props }) {
	const styles = useStyles();
	return (
		<View
			style={[styles[gap], row && styles.row, wrap && styles.wrap, grow && styles.grow, style]}
			{...props}
		/>
	);
}

const useStyles = themedStyles(({ space }) => ({
	...mapValues({ ...space, none: 0 }, (gap) => ({ rowGap: gap, columnGap: gap })),
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	grow: { flex: 1 },
}));
