import { expect, test as base } from "./fixtures.js";
import { openApp } from "./app.js";
import { TABLET } from "./chromium.js";

export { expect };

// The browser itself logs each failed request, and tests fail requests on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection)/;

export const test = base.extend({
	/** Opens a page on a device of its own. The test fails if anything reaches that page's console. */
	async newDevice({ browser, server: _outlivesThese }, provide) {
		const [contexts, complaints] = [[], []];
		await provide(async (options) => {
			const context = await browser.newContext({ ...TABLET, ...options });
			contexts.push(context);
			context.on("weberror", (webError) => complaints.push(webError.error().stack));
			context.on("console", (message) => {
				if (["error", "warning"].includes(message.type()) && !NETWORK_NOISE.test(message.text()))
					complaints.push(message.text());
			});
			return context.newPage();
		});
		for (const context of contexts) await context.close();
		expect(complaints).toEqual([]);
	},

	/** Opens the app, signed in as `staff` if given. */
	open: ({ newDevice, server }, provide) =>
		provide((staff, options) => openApp(newDevice, { url: server.url, staff, ...options })),
});
