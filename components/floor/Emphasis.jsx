import { useTheme } from "../../hooks/useTheme.js";
import Furniture from "./Furniture.jsx";

/** Rings the `forward` tables and veils the `dimmed` ones, on top of the drawing, which stays as it is. */
export default function Emphasis({ forward = [], dimmed = [], tone = "amber" }) {
	const { color, ink } = useTheme();
	const { veil } = color;
	return (
		<>
			<Furniture
				testID="dimmed"
				borderWidth={3}
				pieces={dimmed.map((table) => ({ table, fill: veil, border: veil, chairs: veil }))}
			/>
			<Furniture
				testID="forward"
				borderWidth={5}
				pieces={forward.map((table) => ({ table, fill: "none", border: ink[tone] }))}
			/>
		</>
	);
}
