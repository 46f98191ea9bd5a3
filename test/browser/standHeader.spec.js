import { colord } from "colord";
import { themeFor } from "../../constants/theme.js";
import { expect, test } from "../support/browser.js";
import { PHONE_ON_SIDE } from "../support/chromium.js";
import { setMonthlyUsage } from "../support/usage.js";

const expectInk = (locator, tone) =>
	expect(locator).toHaveCSS("color", colord(themeFor("dark", "regular").ink[tone]).toRgbString());

test("seated guests turn amber at 90% and red at 100%, and the month's parties amber from 80", async ({
	server,
	manager,
	open,
}) => {
	await manager.patch("/", { capacity: 10 });
	await setMonthlyUsage(server.services, manager.restaurant.id, 79);
	const app = await open(manager);
	for (const [guestCount, seated, tone] of [
		[8, 8, "plain"],
		[1, 9, "amber"],
		[1, 10, "red"],
	]) {
		await manager.setState(await manager.addTable(`T${seated}`, { seats: 8 }), "seated", {
			guestCount,
		});
		await expectInk(app.text(`${seated}/10 seated`), tone);
	}
	await expectInk(app.text("79/100"), "muted");
	await app.addParty("Sam");
	await expectInk(app.text("80/100"), "amber");
});

test("a phone on its side has the figures too, and its switch closes the list to guests", async ({
	manager,
	visitor,
	open,
}) => {
	const app = await open(manager, PHONE_ON_SIDE);
	await expect(app.text("0/80 seated")).toBeInViewport();
	await app.toggle("List open").tap();
	await expect
		.poll(() => visitor.get(`/public/${manager.restaurant.publicSlug}`))
		.toMatchObject({ listOpen: false });
});

test("the screen is kept awake, also after the host has been to another app", async ({
	manager,
	open,
}) => {
	const { page } = await open(manager);
	await page.addInitScript(() => {
		const request = navigator.wakeLock.request.bind(navigator.wakeLock);
		window.locks = [];
		navigator.wakeLock.request = (type) => window.locks.push(type) && request(type);
	});
	const locks = () => page.evaluate(() => window.locks);
	await page.reload();
	await expect.poll(locks).toEqual(["screen"]);
	await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
	await expect.poll(locks).toEqual(["screen", "screen"]);
});
