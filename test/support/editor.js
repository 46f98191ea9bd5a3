import { expect, test as base } from "./browser.js";
import { centerOf, fingersOn } from "./fingers.js";

export { expect };

export const test = base.extend({
	/** Opens the editor on the given tables, by label. Snapping is off unless it is asked for. */
	editing: ({ manager, open }, provide) =>
		provide(async (tables, preferences = { snapping: false }) => {
			for (const [label, fields] of Object.entries(tables))
				await manager.addTable(label, { id: label, ...fields });
			const app = await open(manager, { preferences });
			await app.tap(/^(Edit map|Draw your floor)$/);
			await app.button("Add row").waitFor();
			const hasUnsent = () =>
				app.page.evaluate(() => Object.keys(localStorage).some((key) => key.includes(":action:")));
			return {
				...app,
				fingers: await fingersOn(app.page),
				at: (label) => centerOf(app.table(label)),
				handle: (which) => centerOf(app.page.getByTestId(`handle ${which}`)),
				/** Screen pixels for one floor unit. */
				zoom: () =>
					app
						.table(Object.keys(tables)[0])
						.evaluate((table) => new DOMMatrix(getComputedStyle(table.parentElement).transform).a),
				/** The server's tables, once it has everything that was done here. */
				async saved() {
					await expect.poll(hasUnsent).toBe(false);
					return (await manager.snapshot()).tables;
				},
			};
		}),
});
