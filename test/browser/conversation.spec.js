import { expect, test } from "../support/browser.js";
import { phoneNumber, SAM_PHONE } from "../support/staff.js";

test("a wrong number is corrected and texted again, and the party keeps its place", async ({
	server,
	manager,
	open,
}) => {
	await manager.addParty("Sam", { phone: phoneNumber(1) });
	await manager.addParty("Priya");
	const { sheet, ...app } = await open(manager);
	await app.tap("Message Sam");
	await sheet.tap("Edit number");
	await sheet.fill("Phone", "202.555.0143");
	await sheet.radio("5").tap();
	await sheet.tap("Save");
	await app.tap("Notify Sam");
	await expect(app.group(/^(Sam|Priya)$/)).toHaveText([/^Sam.5Notified/, /^Priya/]);
	await expect
		.poll(() => server.sms.textsTo(SAM_PHONE))
		.toEqual([expect.stringContaining("on the list"), expect.stringContaining("ready")]);
});

test("a text that is too long says so beside its field, and is kept", async ({ manager, open }) => {
	await manager.addParty("Sam", { phone: SAM_PHONE });
	const { sheet, ...app } = await open(manager);
	const tooLong = "a".repeat(641);
	await app.tap("Message Sam");
	await sheet.fill("Write a text", tooLong);
	await sheet.tap("Send");
	await expect(sheet.frame.getByRole("alert")).toContainText("640");
	await expect(sheet.field("Write a text")).toHaveValue(tooLong);
	await sheet.fill("Write a text", "Shorter");
	await expect(sheet.frame.getByRole("alert")).toBeHidden();
});

test("tapping a notification opens that party's conversation", async ({
	server,
	manager,
	open,
}) => {
	await manager.addParty("Sam", { phone: SAM_PHONE });
	const { sheet, page, ...app } = await open(manager, { permissions: ["notifications"] });
	await expect.poll(app.canOpenOffline).toBe(true);
	await server.sms.reply(SAM_PHONE, "We are 5 now");

	// A test cannot reach the system's own tray, so it hands the worker the event that the tray would.
	const [worker] = page.context().serviceWorkers();
	await expect
		.poll(() =>
			worker.evaluate(async () => {
				const [notification] = await self.registration.getNotifications();
				if (!notification) return false;
				const tap = new self.NotificationEvent("notificationclick", { notification });
				return self.dispatchEvent(
					Object.assign(tap, { waitUntil: (focusing) => focusing.catch(() => {}) }),
				);
			}),
		)
		.toBe(true);
	await expect(sheet.group("Reply")).toContainText("We are 5 now");
});

test("a failed text shows on the row and is retried from the thread", async ({
	server,
	manager,
	open,
}) => {
	server.sms.onNextSend(() => Promise.reject(new Error("down")));
	await manager.addParty("Sam", { phone: SAM_PHONE });
	const { sheet, ...app } = await open(manager);
	await expect(app.group("Sam")).toContainText("Text failed");
	await app.tap("Message Sam");
	await sheet.tap("Retry this text");
	await sheet.fill("Write a text", "It’s the booth by the window");
	await sheet.tap("Send");
	await expect
		.poll(() => server.sms.textsTo(SAM_PHONE))
		.toEqual([expect.stringContaining("on the list"), "It's the booth by the window"]);
	await server.sms.reply(SAM_PHONE, "STOP");
	await expect(sheet.text("opted out of texts")).toBeVisible();
	await expect(sheet.field("Write a text")).toBeHidden();
});

test("a reply is noticed from any screen, and reading it clears the badge on every tablet", async ({
	server,
	manager,
	open,
}) => {
	await manager.addParty("Sam", { phone: SAM_PHONE });
	const [office, stand] = [await open(manager), await open(await manager.hire("host"))];
	await office.goTo("Settings");
	await stand.group("Sam").waitFor();
	await server.sms.reply(SAM_PHONE, "n");
	await expect(stand.group("Sam")).toContainText("Cancelled");
	await expect(office.text("Sam left the list")).toBeVisible();
	await office.tap("Open");
	await expect(stand.text("No one waiting")).toBeVisible();
});

test("Shift and Return in a text does not have the browser post a form", async ({
	manager,
	open,
}) => {
	await manager.addParty("Sam", { phone: SAM_PHONE });
	const { sheet, page, ...app } = await open(manager);
	await app.tap("Message Sam");
	await page.evaluate(() =>
		addEventListener("submit", (event) => (window.wasPosted = !event.defaultPrevented)),
	);
	await sheet.field("Write a text").press("Shift+Enter");
	expect(await page.evaluate(() => window.wasPosted)).toBe(false);
});
