import { align, spaceEvenly } from "@porchlight/domain/floor/arrange.js";
import { StyleSheet } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme.js";
import Button from "../ui/Button.jsx";
import Field from "../ui/Field.jsx";
import IconButton from "../ui/IconButton.jsx";
import Stack from "../ui/Stack.jsx";

const ALIGNMENTS = [
	["left edges", "x", 0],
	["centers", "x", 0.5],
	["right edges", "x", 1],
	["top edges", "y", 0],
	["middles", "y", 0.5],
	["bottom edges", "y", 1],
];
const SWAP_AXES = "matrix(0 1 1 0 0 0)";

export default function AlignTools({ count, actions }) {
	const { color } = useTheme();
	const space = (axis) => () => actions.rearrange((tables) => spaceEvenly(tables, axis));
	return (
		<>
			<Field label="Align">
				<Stack row gap="xs">
					{ALIGNMENTS.map(([name, axis, share]) => (
						<IconButton
							key={name}
							label={`Align ${name}`}
							onPress={() => actions.rearrange((tables) => align(tables, axis, share))}
							style={styles.tool}
						>
							<Svg aria-hidden width={22} height={22} viewBox="0 0 22 22">
								<G fill={color.text} transform={axis === "y" ? SWAP_AXES : undefined}>
									<Rect x={1 + share * 18.5} width={1.5} height={22} />
									<Rect x={4} y={4} width={14} height={5} rx={1.5} />
									<Rect x={4 + share * 6} y={13} width={8} height={5} rx={1.5} />
								</G>
							</Svg>
						</IconButton>
					))}
				</Stack>
			</Field>
			<Field label="Space evenly">
				<Stack row gap="xs">
					<Button
						grow
						icon="swap-horizontal"
						label="Across"
						aria-label="Space evenly across"
						disabled={count < 3}
						onPress={space("x")}
					/>
					<Button
						grow
						icon="swap-vertical"
						label="Down"
						aria-label="Space evenly down"
						disabled={count < 3}
						onPress={space("y")}
					/>
				</Stack>
			</Field>
		</>
	);
}

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });
