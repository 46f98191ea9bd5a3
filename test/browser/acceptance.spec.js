import { DAY } from "@porchlight/domain/time.js";
import { issueLicense } from "../../server/billing/licenses.js";
import { driving } from "../support/app.js";
import { expect, test } from "../support/browser.js";
import { PHONE } from "../support/chromium.js";
import { codeFor, SAM_PHONE } from "../support/staff.js";
import { setMonthlyUsage } from "../support/usage.js";
import { recordVisit } from "../support/visits.js";
import { startWire } from "../support/wire.js";

async function notifiedSam(manager) {
	const sam = await manager.addParty("Sam", { size: 3, phone: SAM_PHONE });
	await manager.post(`/parties/${sam}/notify`);
	return sam;
}

test("1. New account", async ({ server, open }) => {
	const app = await open();
	await app.signIn("new@example.com", () => codeFor(server, "new@example.com"));
	await app.fill("Restaurant name", "The Front Porch");
	await app.fill("Seating capacity", "80");
	await app.tap("Create restaurant");
	await expect(app.text("Step 1 of 5")).toBeVisible();
	await app.tap("Skip");
	await app.tap("Not now");
	await expect(app.text("No one waiting")).toBeVisible();
	await expect(app.text("0/80 seated")).toBeVisible();
});

test("2. Map editing", async ({ manager, open }) => {
	const app = await open(manager);
	await app.tap("Draw your floor");
	await app.tap("Add Square 4");
	await app.tap("Add Square 2");
	await app.fill("Label", "T1");
	await app.field("Label").press("Enter");
	await expect(app.text("T1 is already used in Dining room.")).toBeVisible();
	await expect(app.button("T2, 2 seats")).toBeVisible();
	await expect.poll(manager.snapshot).toMatchObject({
		tables: [
			{ label: "T1", seats: 4 },
			{ label: "T2", seats: 2 },
		],
	});
});

test("3. Adding and notifying", async ({ server, manager, open }) => {
	const app = await open(manager);
	await app.addParty("Sam", { size: 3, phone: "202 555 0143" });
	await app.tap("Notify Sam");
	await expect(app.group("Sam").getByText("Notified", { exact: true })).toBeVisible();
	await app.tap("Message Sam");
	await expect(app.sheet.group("Outgoing text")).toHaveText([
		/on the list.*Sent/,
		/table is ready.*Sent/,
	]);
	expect(server.sms.textsTo(SAM_PHONE)).toHaveLength(2);
});

test("4. Confirming reply", async ({ server, manager, open }) => {
	await notifiedSam(manager);
	const app = await open(manager, { permissions: ["notifications"] });
	await app.group("Sam").waitFor();
	await app.page.evaluate(() => {
		window.pushes = [];
		ServiceWorkerRegistration.prototype.showNotification = (title, { body }) =>
			window.pushes.push({ title, body });
	});
	await server.sms.reply(SAM_PHONE, "omw");
	await expect(app.group("Sam")).toContainText("Confirmed");
	await expect(app.button("Message Sam, 1 unread")).toBeVisible();
	await expect
		.poll(() => app.page.evaluate(() => window.pushes))
		.toEqual([{ title: "Sam is on the way", body: "omw" }]);
});

test("5. Seating a party", async ({ server, manager, open }) => {
	await manager.startShift("Ana", [await manager.addTable("T1")]);
	await notifiedSam(manager);
	await server.sms.reply(SAM_PHONE, "Y");
	const app = await open(manager);
	await app.seat("Sam", "T1");
	await expect(app.table("T1")).toHaveAccessibleName(/seated, 0 min/);
	await expect(app.text("3/80 seated")).toBeVisible();
	await app.goTo("Servers");
	await expect(app.group("Ana")).toContainText("3 guests");
});

test("6. Server rotation", async ({ manager, open }) => {
	const first = await manager.addTable("T1");
	await manager.startShift("Ana", [first, await manager.addTable("T2")]);
	await manager.startShift("Ben", [await manager.addTable("T3")]);
	await manager.setState(first, "seated", { guestCount: 3 });
	const app = await open(manager);
	await app.goTo("Servers");
	await expect(app.group("Ben")).toContainText("Next up");
	await expect(app.group("Ana")).not.toContainText("Next up");
});

test("7. Blocking a seated table", async ({ manager, open }) => {
	await manager.seat(await manager.addParty("Sam"), await manager.addTable("T1"));
	const app = await open(manager);
	await app.table("T1").tap();
	await expect(app.sheet.text("Sam · 2 guests")).toBeVisible();
	await expect(app.sheet.button("Block")).toBeDisabled();
	await app.sheet.tap("Check down");
	await app.changeTable("T1", "Clear");
	await app.changeTable("T1", "Block");
	await expect(app.table("T1")).toContainText("Blocked");
	await expect.poll(manager.snapshot).toMatchObject({ tables: [{ state: "blocked" }] });
});

test("8. Monthly limit", async ({ server, manager, open }) => {
	await setMonthlyUsage(server.services, manager.restaurant.id, 100);
	const app = await open(manager);
	await app.addParty("Sam", { size: 3 });
	await expect(app.sheet.text("Upgrade to add more parties")).toBeVisible();
	expect((await manager.snapshot()).parties).toEqual([]);

	await app.sheet.tap("Upgrade");
	await app.sheet.fill("License key", await issueLicense(server.services.db, 12));
	await app.sheet.tap("Activate");
	await expect(app.group("Sam")).toBeVisible();
	await expect
		.poll(manager.snapshot)
		.toMatchObject({ parties: [{ name: "Sam", size: 3 }], usage: { limit: null } });
});

test("9. Remote join", async ({ server, manager, open, newDevice }) => {
	const app = await open(manager);
	const guest = driving(await newDevice(PHONE));
	await guest.page.goto(`${server.url}/r/the-front-porch`);
	await guest.tap("More guests");
	await guest.fill("Your name", "Sam");
	await guest.fill("Mobile phone", "(202) 555-0143");
	await guest.tap("Text me a code");
	await guest.field("Six-digit code").waitFor();
	await guest.fill("Six-digit code", server.sms.textsTo(SAM_PHONE)[0].slice(0, 6));
	await guest.tap("Join the list");
	await expect(guest.text("#1 in line")).toBeVisible();
	await expect(app.group("Sam")).toContainText("Remote");
	await expect(app.group("Sam").getByLabel("party of 3")).toBeVisible();

	await app.tap("Notify Sam");
	await guest.tap("On my way");
	await expect(app.group("Sam").getByText("On my way", { exact: true })).toBeVisible();
});

test("10. Offline operation", async ({ server, manager, open, untilEnd }) => {
	const wifi = await untilEnd(startWire(server.url));
	const app = await open(manager, { url: wifi.url });
	await app.text("No one waiting").waitFor();
	await expect.poll(app.canOpenOffline).toBe(true);
	wifi.cut();
	await app.addParty("Sam", { phone: SAM_PHONE });
	await app.tap("Notify Sam");

	await app.page.reload();
	await expect(app.text("Offline — texts queued")).toBeVisible();
	await expect(app.text("2 changes waiting")).toBeVisible();
	await app.tap("Message Sam");
	await expect(app.sheet.group("Outgoing text")).toHaveText([/Queued/, /Queued/]);
	expect(server.sms.sent).toEqual([]);

	wifi.mend();
	await expect(app.sheet.group("Outgoing text")).toHaveText([/Sent/, /Sent/]);
	await expect(app.text("Offline — texts queued")).toBeHidden();
	expect(server.sms.textsTo(SAM_PHONE)).toHaveLength(2);
});

test("11. Analytics", async ({ server, manager, open }) => {
	const tableId = await manager.addTable("T1");
	for (const [index, wait] of [5, 10, 10, 15, 20, 25, 30, 30, 40, 60].entries()) {
		await recordVisit(manager, {
			tableId,
			wait,
			addedAt: server.clock.ago((1 + (index % 3)) * DAY),
		});
	}
	const app = await open(manager);
	await app.goTo("Analytics");
	await expect(app.radio("7 days")).toBeChecked();
	await expect(app.group("Average wait")).toContainText("24.5 min");
	await expect(app.group("Median wait")).toContainText("22.5 min");
});
