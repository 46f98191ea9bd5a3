/** The app in a page, by the names that a host or a screen reader would use. */
export function driving(page) {
	const within = (scope) => {
		const role = (kind) => (name) => scope.getByRole(kind, { name, exact: true });
		return {
			button: role("button"),
			radio: role("radio"),
			group: role("group"),
			field: role("textbox"),
			toggle: role("switch"),
			text: (text) => scope.getByText(text).filter({ visible: true }).first(),
			tap: (name) => role("button")(name).tap(),
			fill: (name, value) => role("textbox")(name).fill(value),
		};
	};
	const app = within(page);
	const sheet = { ...within(page.getByRole("dialog")), frame: page.getByRole("dialog") };
	const table = (label) => app.button(new RegExp(`^${label},`));

	return {
		...app,
		page,
		sheet,
		table,
		goTo: (tab) => page.getByRole("tab", { name: tab }).tap(),

		canOpenOffline: () =>
			page.evaluate(
				async () =>
					Boolean(await caches.match("/")) &&
					Object.keys(localStorage).some((key) => key.endsWith(":snapshot")),
			),

		async addParty(name, { size, phone } = {}) {
			await app.tap("Add party");
			await sheet.fill("Name", name);
			if (size) await sheet.radio(String(size)).tap();
			if (phone) await sheet.fill("Phone", phone);
			await sheet.tap("Add to list");
		},

		async seat(name, label) {
			await app.tap(`Seat ${name}`);
			await table(label).tap();
		},

		async changeTable(label, action) {
			await table(label).tap();
			await sheet.tap(action);
		},

		/** Gives a function that runs a job and says how often a finger came down during it. */
		async tapCounter() {
			await page.evaluate(() => addEventListener("pointerdown", () => (window.taps += 1), true));
			return async (job) => {
				await page.evaluate(() => (window.taps = 0));
				await job();
				return page.evaluate(() => window.taps);
			};
		},

		async signIn(email, readCode) {
			await app.fill("Email", email);
			await app.tap("Email me a code");
			await app.field("Six-digit code").waitFor();
			await app.fill("Six-digit code", await readCode());
			await app.tap("Sign in");
		},
	};
}

const stored = (name, state) => ({
	name: `porchlight:${name}`,
	value: JSON.stringify({ state, version: 1 }),
});

export async function openApp(newPage, { url, staff, preferences, ...device }) {
	const { token, email, deviceId, restaurant } = staff ?? {};
	const localStorage = [stored("preferences", { trainingDone: Boolean(staff), ...preferences })];
	if (staff)
		localStorage.push(
			stored("session", { token, email, deviceId, restaurantId: restaurant?.id ?? null }),
		);
	const page = await newPage({
		storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
		...device,
	});
	await page.goto(url);
	return driving(page);
}
