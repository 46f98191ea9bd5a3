import { PRESETS } from "@porchlight/domain/floor/presets.js";

function table(label, presetName, x, y, rotation = 0) {
	const { name, ...preset } = PRESETS.find((candidate) => candidate.name === presetName);
	return { id: `table-${label}`, label, ...preset, x, y, rotation };
}

export const ROOMS = [
	{
		id: "dining-room",
		name: "Dining room",
		tables: [
			...[1, 2, 3, 4].map((number) => table(`T${number}`, "Booth 4", number * 200 - 120, 80)),
			table("T5", "Square 2", 80, 260),
			table("T6", "Square 2", 80, 420),
			table("T7", "Square 2", 80, 580),
			table("T8", "Round 4", 260, 250, 45),
			table("T9", "Round 4", 260, 410, 45),
			table("T10", "Round 6", 450, 310),
			table("T11", "Round 4", 680, 250, 45),
			table("T12", "Round 4", 680, 410, 45),
			table("T13", "Long 8", 260, 580),
			table("T14", "Long 6", 600, 580),
			...[1, 2, 3, 4, 5, 6, 7].map((number) =>
				table(`B${number}`, "Bar stool", 920, number * 90 - 10, 270),
			),
		],
	},
	{
		id: "porch",
		name: "Porch",
		tables: [
			...[1, 2, 3, 4, 5].map((number) =>
				table(`P${number}`, "Round 2", number * 170 - 70, 100, 90),
			),
			...[6, 7, 8].map((number) => table(`P${number}`, "Square 4", number * 280 - 1530, 290, 45)),
			table("P9", "Long 8", 360, 510),
		],
	},
];

export const SERVERS = [
	{ id: "ana", name: "Ana Ruiz", section: "T1 T2 T5 T8" },
	{ id: "ben", name: "Ben Cole", section: "T3 T4 T11" },
	{ id: "cleo", name: "Cleo Park", section: "T6 T7 T9 T13" },
	{ id: "dev", name: "Dev Shah", section: "T10 T12 T14 B1 B2 B3 B4 B5 B6 B7" },
	{ id: "esme", name: "Esme Okoro", section: "P1 P2 P3 P4 P5 P6 P7 P8 P9" },
	{ id: "finn", name: "Finn Walsh" },
];
