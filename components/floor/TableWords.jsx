import { characterCount } from "@porchlight/domain/text.js";
import { Text, View } from "react-native";
import { themedStyles } from "../../hooks/useTheme.js";
import Icon from "../ui/Icon.jsx";

// Sizes are in floor units. A character is about this much of its font's size across.
const LABEL_GLYPH = 0.78;
const CAPTION_GLYPH = 0.58;
const HEIGHT_FOR_NOTE = { rect: 80, round: 100 };
const WIDTH_FOR_WORDS = { rect: 0.86, round: 0.76 };

const sized = (fontSize) => ({ fontSize, lineHeight: fontSize * 1.12 });

/** A table's label and `icon`, with a `caption` and a `note` under them and a `tag` over them, always upright. */
export default function TableWords({ table, tone, fill, faint, icon, caption, note, tag }) {
	const styles = useStyles();
	const { label, w, h, rotation, shape } = table;
	const isOnEnd = Math.round(rotation / 90) % 2 === 1;
	const [width, height] = isOnEnd ? [h, w] : [w, h];
	const room = width * WIDTH_FOR_WORDS[shape];
	const labelSize = Math.min(
		26,
		height * 0.3,
		room / ((characterCount(label) + (icon ? 1.1 : 0)) * LABEL_GLYPH),
	);
	const captionSize = Math.min(17, height * 0.24, room / (caption.length * CAPTION_GLYPH));
	const tagSize = Math.min(17, height * 0.22);
	return (
		<View style={[styles.words, { width, height, transform: [{ rotate: `${-rotation}deg` }] }]}>
			<View style={styles.line}>
				{icon && <Icon name={icon} size={labelSize * 0.68} color={tone.ink} />}
				<Text
					allowFontScaling={false}
					style={[styles.label, sized(labelSize), faint && styles.faint]}
				>
					{label}
				</Text>
			</View>
			<Text
				allowFontScaling={false}
				numberOfLines={1}
				style={[styles.caption, sized(captionSize), { color: tone.ink }]}
			>
				{caption}
			</Text>
			{note && !tag && height >= HEIGHT_FOR_NOTE[shape] && (
				<Text
					allowFontScaling={false}
					numberOfLines={1}
					style={[styles.note, faint && styles.faint, { maxWidth: room * 0.9 }]}
				>
					{note}
				</Text>
			)}
			{tag && (
				<Text
					allowFontScaling={false}
					style={[styles.tag, sized(tagSize), { backgroundColor: fill.ink }]}
				>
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
	note: { color: color.text, fontFamily: font.regular, ...sized(14) },
	faint: { color: color.muted },
	tag: {
		position: "absolute",
		top: -12,
		overflow: "hidden",
		paddingHorizontal: 9,
		paddingVertical: 3,
		borderRadius: 13,
		color: color.card,
		fontFamily: font.bold,
	},
}));
