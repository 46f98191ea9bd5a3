import { memo } from "react";
import { View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";
import Input from "./Input.jsx";

function SearchBox({ label, value, onChange, style, ...props }) {
	const styles = useStyles();
	return (
		<View style={[styles.box, style]}>
			<Input
				aria-label={label}
				placeholder={label}
				autoCorrect={false}
				autoCapitalize="none"
				value={value}
				onChangeText={onChange}
				style={[styles.input, value !== "" && styles.clearable]}
				{...props}
			/>
			<View style={styles.icon}>
				<Icon name="search" size={18} />
			</View>
			{value !== "" && (
				<IconButton
					quiet
					icon="close-circle"
					label="Clear the search"
					onPress={() => onChange("")}
					style={styles.clear}
				/>
			)}
		</View>
	);
}

export default memo(SearchBox);

const useStyles = themedStyles(({ color, space, radius, target }) => ({
	box: { justifyContent: "center" },
	input: {
		width: "100%",
		minHeight: target,
		paddingLeft: 36,
		borderColor: color.hairline,
		borderRadius: radius.pill,
	},
	clearable: { paddingRight: 36 },
	icon: { position: "absolute", left: space.md, pointerEvents: "none" },
	clear: { position: "absolute", right: 0 },
}));
