import { useTheme } from "../../hooks/useTheme.js";
import Furniture from "./Furniture.jsx";

/** Rings the `forward` tables and veils the `dimmed` ones, without drawing the tables themselves again. */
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
				borderWidth={9}
				zIndex={-1}
				pieces={forward.map((table) => ({ table, fill: "none", border: ink[tone] }))}
			/>
		</>
	);
}
