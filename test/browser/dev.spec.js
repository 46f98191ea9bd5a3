import { driving } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { freePort, startProcess } from "../support/servers.js";

const npmRunDev = async (DATABASE_URL) =>
	startProcess(process.execPath, ["dev/start.js"], {
		env: { DATABASE_URL, HOST: "", PORT: await freePort() },
		readyText: "Porchlight is running",
	});

test("npm run dev prints one address, where one tap opens the demo on the stand-ins", async ({
	databaseUrl,
	untilEnd,
	page,
	context,
}) => {
	test.setTimeout(600_000);
	const dev = await untilEnd(npmRunDev(databaseUrl));
	const addresses = dev.output().match(/http\S+/g);
	expect(addresses).toHaveLength(1);

	const logged = [];
	page.on("console", (message) => logged.push(`${message.type()}: ${message.text()}`));
	await page.goto(addresses[0], { timeout: 0 });
	const app = driving(page);
	const [devPage] = await Promise.all([context.waitForEvent("page"), app.tap("Guests' phones")]);
	await app.tap("Demo as manager");
	await expect(app.group("Lindqvist")).toContainText("Notified");

	const guestsPhone = devPage.getByRole("form").filter({ hasText: "Lindqvist" });
	await guestsPhone.getByRole("textbox").fill("omw");
	await guestsPhone.getByRole("button").tap();
	await expect(app.group("Lindqvist")).toContainText("Confirmed");
	await expect.poll(() => logged.join()).toContain("[push] notify");

	await devPage.getByRole("button", { name: "Starter at 100" }).tap();
	await app.text("100/100").waitFor();
	await app.addParty("Sam");
	await app.sheet.tap("Upgrade");
	await expect(app.text("101 parties this month")).toBeVisible();
	for (const tab of ["Servers", "Analytics", "Settings", "Floor"]) await app.goTo(tab);
	await app.tap("Edit map");
	await app.table("T3").tap();
	await expect(app.text("Table T3")).toBeVisible();
	// React checks more in development than in the build that the other tests use.
	expect(logged.filter((line) => line.startsWith("error"))).toEqual([]);
});

test("npm run dev says in a sentence what is wrong with MySQL", async ({ databaseUrl }) => {
	const changed = (parts) => Object.assign(new URL(databaseUrl), parts).href;
	await expect(
		npmRunDev(changed({ hostname: "127.0.0.1", port: await freePort() })),
	).rejects.toThrow(/:\nMySQL isn't answering .* set DATABASE_URL .*\n$/);
	await expect(npmRunDev(changed({ password: "not-the-password" }))).rejects.toThrow(
		/:\nMySQL at .* refused .* set DATABASE_URL .*\n$/,
	);
});
