import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import { themeFor } from "../../constants/theme.js";

extend([a11y]);

test.each(["dark", "light"])(
	"every ink can be read on what it is used on, in the %s theme",
	(scheme) => {
		const { color, tone, ink, brand, heat, serverTone } = themeFor(scheme, "regular");
		const tones = Object.values(tone);
		const servers = Array.from({ length: 10 }, (_, colorIndex) => serverTone({ colorIndex }));
		const grounds = [color.page, color.card, color.raised];
		const pairs = [
			...grounds.flatMap((ground) =>
				[color.text, color.muted, ...tones.map((each) => each.ink)].map((text) => [text, ground]),
			),
			...tones.map((each) => [each.ink, each.tint]),
			...servers.flatMap((each) => [
				[color.card, each.ink],
				[color.text, each.tint],
			]),
			...brand.gradient.map((amber) => [brand.onAmber, amber]),
			...heat.map((step) => [ink[step.ink], step.fill]),
		];
		expect(pairs.filter(([text, ground]) => colord(text).contrast(ground) < 4.5)).toEqual([]);
	},
);
