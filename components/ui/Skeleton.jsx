import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Stack from "./Stack.jsx";

/** Blocks of the given heights, standing in for what is loading. */
export default function Skeleton({ heights = [56, 56, 56], style }) {
	const styles = useStyles();
	return (
		<Stack gap="md" role="progressbar" aria-label="Loading" style={style}>
			{heights.map((height, index) => (
				<View
					key={index}
					style={[styles.block, { height, opacity: 1 - index / (heights.length + 1) }]}
				/>
			))}
		</Stack>
	);
}

const useStyles = themedStyles(({ color, radius }) => ({
	block: { borderRadius: radius.lg, backgroundColor: color.raised },
}));
