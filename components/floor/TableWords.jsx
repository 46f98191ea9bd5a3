import { characterCount } from "@porchlight/domain/text.js";
import { Text, View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "../ui/Icon.jsx";

const GLYPH_WIDTH = 0.66;
const HEIGHT_FOR_NOTE = 95;

/** The largest size, up to `most`, at which that many characters fit across the table. */
const sizeFor = (characters, width, most) =>
	Math.min(most, (width * 0.88) / (characters * GLYPH_WIDTH));

const sized = (fontSize) => ({ fontSize, lineHeight: fontSize * 1.15 });

/** A table's label, with an `icon`, a `caption` and a `note` under it and a `tag` over it, always upright. */
export default function TableWords({ table, tone, fill, icon, caption, note, tag }) {
	const styles = useStyles();
	const { label, w, h, rotation } = table;
	const isOnEnd = Math.round(rotation / 90) % 2 === 1;
	const [width, height] = isOnEnd ? [h, w] : [w, h];
	const labelSize = sizeFor(
		characterCount(label),
		width,
		Math.min(26, height * (caption ? 0.32 : 0.42)),
	);
	const captionSize =
		caption &&
		sizeFor(caption.length * 0.85 + (icon ? 1.7 : 0), width, Math.min(17, height * 0.26));
	return (
		<View style={[styles.words, { width, height, transform: [{ rotate: `${-rotation}deg` }] }]}>
			<Text allowFontScaling={false} style={[styles.label, sized(labelSize)]}>
				{label}
			</Text>
			{caption && (
				<View style={styles.line}>
					{icon && <Icon name={icon} size={captionSize} color={tone.ink} />}
					<Text
						allowFontScaling={false}
						numberOfLines={1}
						style={[styles.caption, sized(captionSize), { color: tone.ink }]}
					>
						{caption}
					</Text>
				</View>
			)}
			{note && height >= HEIGHT_FOR_NOTE && (
				<Text allowFontScaling={false} numberOfLines={1} style={styles.note}>
					{note}
				</Text>
			)}
			{tag && (
				<Text allowFontScaling={false} style={[styles.tag, { backgroundColor: fill.ink }]}>
					{tag}
				</Text>
			)}
		</View>
	);
}

const useStyles = themedStyles(({ color, font }) => ({
	words: { position: "absolute", alignItems: "center", justifyContent: "center", gap: 1 },
	line: { flexDirection: "row", alignItems: "center", gap: 3 },
	label: { color: color.text, fontFamily: font.bold, textAlign: "center" },
	caption: { fontFamily: font.semibold, fontVariant: ["tabular-nums"] },
	note: { maxWidth: "74%", color: color.text, fontFamily: font.regular, ...sized(15) },
	tag: {
		position: "absolute",
		top: -14,
		overflow: "hidden",
		paddingHorizontal: 9,
		paddingVertical: 3,
		borderRadius: 13,
		color: color.card,
		fontFamily: font.bold,
		...sized(17),
	},
}));
