import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "../support/browser.js";
import { PHONE, TABLET } from "../support/chromium.js";
import { comeToRest } from "../support/rest.js";
import { demoManager, TOURS } from "../support/tour.js";

const { guestPages, ...appTours } = TOURS;
const NARROWEST_PHONE = { ...PHONE, viewport: { width: 320, height: 568 } };

const RUNS = [
	...Object.values(appTours).flatMap((tour) => [
		[tour, TABLET, "dark"],
		[tour, PHONE, "light"],
	]),
	[guestPages, NARROWEST_PHONE, "dark"],
	[guestPages, PHONE, "light"],
];

// axe does not see a label that its own button's background is drawn over.
const coveredLabels = () =>
	[...document.querySelectorAll("button > [dir]")]
		.filter((label) => {
			const { x, y, width, height } = label.getBoundingClientRect();
			const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
			return onTop?.parentElement === label.parentElement && !onTop.textContent;
		})
		.map((label) => label.textContent);

for (const [tour, screen, scheme] of RUNS) {
	// The guest pages are held to every rule, and the app to the serious ones.
	const matters = ({ impact }) => tour === guestPages || ["serious", "critical"].includes(impact);

	test(`axe passes ${tour.name} at ${screen.viewport.width} px, ${scheme}`, async ({
		server,
		open,
		newDevice,
	}) => {
		test.slow();
		await tour({
			server,
			manager: await demoManager(server),
			open: (staff) => open(staff, { ...screen, preferences: { scheme } }),
			newDevice: () => newDevice({ ...screen, colorScheme: scheme }),
			async stop(place, { page }) {
				await comeToRest(page);
				const { violations } = await new AxeBuilder({ page }).analyze();
				const found = violations
					.filter(matters)
					.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
				expect.soft(found, place).toEqual([]);
				expect.soft(await page.evaluate(coveredLabels), place).toEqual([]);
				expect
					.soft(await page.evaluate(() => document.documentElement.scrollWidth), place)
					.toBe(screen.viewport.width);
			},
		});
	});
}
