import { memo } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme.js";

/** Porchlight's lantern. */
function Mark({ size }) {
	const { brand } = useTheme();
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" style={{ flexShrink: 0 }}>
			<Rect width={64} height={64} rx={16} fill={brand.tile} />
			<G
				fill="none"
				stroke={brand.amber}
				strokeWidth={3}
				strokeLinecap="round"
				strokeLinejoin="round"
			>
				<Path d="M27.5 14a4.5 4.5 0 1 1 9 0M21 25l4 24h14l4-24M26 55h12" />
				<Path d="M17 24l11-8h8l11 8z" fill={brand.amber} />
			</G>
			<Path
				d="M32 29.5c2.5 3.6 4.5 6.2 4.5 9.3a4.5 4.5 0 0 1-9 0c0-3.1 2-5.7 4.5-9.3z"
				fill={brand.flame}
			/>
		</Svg>
	);
}

export default memo(Mark);
