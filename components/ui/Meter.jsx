import { View } from "react-native";
import { themedStyles, useTheme } from "../../hooks/useTheme.js";

/** A thin bar, `share` full. The figure that it shows has to stand beside it. */
export default function Meter({ share, tone = "green", color, thickness = 4 }) {
	const styles = useStyles();
	const { hue } = useTheme().tone[tone];
	return (
		<View style={styles.track}>
			<View
				style={{
					width: `${Math.min(share, 1) * 100}%`,
					height: thickness,
					backgroundColor: color ?? hue,
				}}
			/>
		</View>
	);
}

const useStyles = themedStyles(({ color, radius }) => ({
	track: { overflow: "hidden", borderRadius: radius.pill, backgroundColor: color.hairline },
}));
