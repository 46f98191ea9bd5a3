import { HOUR } from "@porchlight/domain/time.js";
import { driving } from "../support/app.js";
import { expect, test as base } from "../support/browser.js";
import { PHONE } from "../support/chromium.js";
import { SAM_PHONE } from "../support/staff.js";
import { setMonthlyUsage } from "../support/usage.js";
import { startWire } from "../support/wire.js";

const PAGE = "/r/the-front-porch";

const test = base.extend({
	visit: ({ server, newDevice }, provide) =>
		provide(async (path, { url = server.url, ...options } = {}) => {
			const page = await newDevice({ ...PHONE, ...options });
			return { ...driving(page), response: await page.goto(url + path) };
		}),
});

const isKeptOffline = (guest) =>
	guest.page.evaluate(async () => (await caches.match(location.pathname))?.ok);
const lookAgain = (guest) =>
	guest.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

test("the wait is in the HTML, with its time once the tablets have gone quiet", async ({
	server,
	manager,
	visit,
}) => {
	await manager.addParty("Priya");
	const guest = await visit(PAGE, { javaScriptEnabled: false });
	await expect(guest.page.getByRole("region")).toContainText(/20 min.*1 party waiting/s);
	await expect(guest.text("Last updated")).toBeHidden();
	server.clock.advance(HOUR);
	await guest.page.reload();
	await expect(guest.text("Last updated")).toBeVisible();
});

test("the first load is 30 KB or less, and a reload with no signal has the last wait", async ({
	server,
	manager,
	visit,
	untilEnd,
}) => {
	const signal = await untilEnd(startWire(server.url));
	const guest = await visit(PAGE, { url: signal.url });
	await expect.poll(() => isKeptOffline(guest)).toBe(true);
	expect(signal.bytesReceived()).toBeLessThanOrEqual(30_000);

	await manager.patch("/", { defaultQuoteMin: 45 });
	await lookAgain(guest);
	await expect(guest.text("45 min")).toBeVisible();
	signal.cut();
	await guest.page.reload();
	await expect(guest.text("45 min")).toBeVisible();
	await expect(guest.text(/No connection\.\s+Last updated at \d/)).toBeVisible();
});

test("markup in a name is shown as text, under a strict policy", async ({
	manager,
	visit,
	open,
}) => {
	const name = "<script>alert(1)</script>";
	await manager.patch("/", { name });
	const { linkToken } = await manager.party(await manager.addParty(name, { phone: SAM_PHONE }));
	for (const path of [PAGE, `/p/${linkToken}`]) {
		const { page, response } = await visit(path);
		await expect(page.getByRole("heading", { level: 1 })).toHaveText(name);
		expect(await response.text()).not.toContain(name);
		expect(response.headers()["content-security-policy"]).toMatch(
			/^default-src 'none';script-src 'self';style-src 'self';/,
		);
	}
	await expect((await open(manager)).group(name)).toContainText(name);
});

test("each trouble in joining has its own words, and keeps what was typed", async ({
	server,
	manager,
	visit,
}) => {
	const guest = await visit(PAGE);
	const expectAfter = async (button, words) => {
		await guest.tap(button);
		await expect(guest.text(words)).toBeVisible();
	};
	await expectAfter("Text me a code", "Enter your name.");
	await guest.fill("Your name", "Sam");
	await guest.fill("Mobile phone", "555-0143");
	await expectAfter("Text me a code", "Include the area code");
	await guest.fill("Mobile phone", "202 555 0142");
	server.sms.onNextSend(() => Promise.reject(new Error("down")));
	await expectAfter("Text me a code", "We couldn't send the text.");
	await expectAfter("Text me a code", "We sent a code to (202) 555-0142.");
	await guest.tap("Change number");
	await guest.fill("Mobile phone", SAM_PHONE);
	await guest.tap("Text me a code");
	await expectAfter("Resend code", "We sent a new code to (202) 555-0143.");
	await guest.fill(
		"Six-digit code",
		server.sms.sent.at(-1).body.startsWith("000000") ? "000001" : "000000",
	);
	await expectAfter("Join the list", "That code is wrong or has expired.");

	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	await lookAgain(guest);
	await expect(guest.text("List is full online; please see the host.")).toBeVisible();
	await expect(guest.button("Join the list")).toBeHidden();
});

test("a walk-in follows her place on the private link, and leaves the list", async ({
	manager,
	visit,
}) => {
	const ahead = await manager.addParty("Priya");
	const sam = await manager.addParty("Sam", { phone: SAM_PHONE });
	const guest = await visit(`/p/${(await manager.party(sam)).linkToken}`);
	await expect(guest.text("#2 in line")).toBeVisible();
	await manager.seat(ahead, await manager.addTable("T1"));
	await expect(guest.text("#1 in line")).toBeVisible();
	for (const button of ["Leave the list", "Stay", "Leave the list", "Yes, leave"])
		await guest.tap(button);
	await expect(guest.text("You're no longer on the list")).toBeVisible();
	expect(await manager.party(sam)).toMatchObject({ status: "cancelled" });
});
