import { test } from "../support/browser.js";
import { PHONE, TABLET, UPRIGHT_TABLET } from "../support/chromium.js";
import { comeToRest } from "../support/rest.js";
import { demoManager, TOURS } from "../support/tour.js";

const SCREENS = { tablet: TABLET, upright: UPRIGHT_TABLET, phone: PHONE };
const LOOKS = {
	dark: { scheme: "dark" },
	light: { scheme: "light" },
	largest: { scheme: "dark", textSize: "largest" },
};

async function lengthenNames(manager) {
	const { parties } = await manager.snapshot();
	await manager.patch("/", {
		name: "The Old Lamplighter's Smokehouse, Oyster Bar and Garden Room",
	});
	await manager.patch("/rooms/porch", { name: "Screened porch by the river" });
	await manager.patch("/servers/ben", { name: "Benedict Featherstonehaugh-Cole" });
	await manager.patch("/tables/table-T12", { label: "WINDOW12" });
	await manager.patch(`/parties/${parties.find(({ name }) => name === "Mateo").id}`, {
		name: "Mateo Alejandro Fernández de la Cruz and family",
		size: 24,
		notes:
			"Two high chairs, a wheelchair, a nut allergy, and they would like the long table away from the door",
	});
}

for (const [size, screen] of Object.entries(SCREENS)) {
	for (const [look, preferences] of Object.entries(LOOKS)) {
		for (const [name, tour] of Object.entries(TOURS)) {
			test(`${size}-${look} ${name}`, async ({ server, open, newDevice }) => {
				const manager = await demoManager(server);
				if (look === "largest") await lengthenNames(manager);
				await tour({
					server,
					manager,
					open: (staff) => open(staff, { ...screen, preferences }),
					newDevice: () => newDevice({ ...screen, colorScheme: preferences.scheme }),
					async stop(place, { page }) {
						await comeToRest(page);
						await page.screenshot({
							path: `screenshots/${size}-${look}/${place}.png`,
							caret: "initial",
						});
					},
				});
			});
		}
	}
}
