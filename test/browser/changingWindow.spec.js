import { expect, test } from "../support/browser.js";
import { PHONE, PHONE_ON_SIDE, TABLET, UPRIGHT_TABLET } from "../support/chromium.js";
import { centerOf, fingersOn, offset } from "../support/fingers.js";
import { SAM_PHONE } from "../support/staff.js";

const KEYBOARD_HEIGHT = 400;

for (const device of [TABLET, UPRIGHT_TABLET]) {
	const { width, height } = device.viewport;
	test(`the keyboard coming up leaves a tablet ${width} wide as it was`, async ({
		manager,
		open,
	}) => {
		await manager.addTable("T1");
		const { page, ...app } = await open(manager, device);
		const find = app.field("Find by name or phone");
		await find.fill("Pr");
		const before = await centerOf(find);
		await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
		expect(await centerOf(find)).toEqual(before);
		await page.keyboard.type("iya");
		await expect(find).toHaveValue("Priya");
	});
}

test("a map that was dragged away is found again, after a broken-off drag or a turn", async ({
	manager,
	open,
}) => {
	await manager.addTable("T1");
	const app = await open(manager, PHONE_ON_SIDE);
	await app.goTo("Floor");
	await expect(app.table("T1")).toBeInViewport();
	const [fingers, from] = [await fingersOn(app.page), await centerOf(app.table("T1"))];
	await fingers.press(from);
	await fingers.slide([offset(from, 200, 0)]);
	await fingers.cancel();
	await expect(app.button("Fit the map")).toBeVisible();
	await app.page.setViewportSize(PHONE.viewport);
	await expect(app.button("Fit the map")).toBeHidden();
	await expect(app.table("T1")).toBeInViewport({ ratio: 0.99 });
});

for (const device of [PHONE, PHONE_ON_SIDE]) {
	test(`toasts cover neither the tabs nor seat mode's Cancel, on a phone ${device.viewport.width} wide`, async ({
		server,
		manager,
		open,
	}) => {
		await manager.addTable("T1");
		await manager.addParty("Sam", { phone: SAM_PHONE });
		const app = await open(manager, { ...device, preferences: { textSize: "largest" } });
		await app.addParty("Priya");
		await app.tap("Seat Sam");
		await server.sms.reply(SAM_PHONE, "We are outside");
		await app.button("Open").waitFor();
		for (const control of [
			app.button("Cancel seating"),
			app.page.getByRole("tab", { name: "Waitlist" }),
		]) {
			const isOnTop = (element, { x, y }) => element.contains(document.elementFromPoint(x, y));
			expect(await control.evaluate(isOnTop, await centerOf(control))).toBe(true);
		}
	});
}

test("a phone on its side shows whose conversation it is", async ({ server, manager, open }) => {
	await manager.addParty("Sam", { phone: SAM_PHONE });
	for (const reply of ["Parking", "Nearly there"]) await server.sms.reply(SAM_PHONE, reply);
	const { sheet, ...app } = await open(manager, PHONE_ON_SIDE);
	await app.tap(/^Message Sam/);
	await expect(sheet.text("Nearly there")).toBeInViewport();
	await expect(sheet.frame.getByRole("heading", { name: "Sam" })).toBeInViewport();
});

test("a late tap for a toast cannot close the list, on a phone on its side", async ({
	manager,
	open,
}) => {
	await manager.addTable("T1");
	await manager.addParty("Sam");
	const app = await open(manager, PHONE_ON_SIDE);
	await app.seat("Sam", "T1");
	const [undo, toggle] = [
		await app.button("Undo").boundingBox(),
		await app.toggle("List open").boundingBox(),
	];
	expect(toggle.x + toggle.width).toBeLessThan(undo.x);
});
