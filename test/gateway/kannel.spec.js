import { readFile, writeFile } from "node:fs/promises";
import { unescapeBuffer } from "node:querystring";
import { expect, test } from "../support/fixtures.js";
import { startMailbox } from "../support/mailbox.js";
import {
	freePort,
	startProcess,
	startProductionServer,
	testEnvironment,
	WEBHOOK_SECRET,
} from "../support/servers.js";
import { openRestaurant, SAM_PHONE } from "../support/staff.js";

const OUR_NUMBER = "+12025550100";
// Where Debian's kannel and kannel-extras put their programs.
const PATH = `${process.env.PATH}:/usr/sbin:/usr/lib/kannel/test`;

// The fake message centre speaks URL-encoded big-endian UTF-16.
const toUcs2 = (text) =>
	Buffer.from(text, "utf16le").swap16().toString("hex").replace(/../g, "%$&");
const fromUcs2 = (encoded) => unescapeBuffer(encoded, true).swap16().toString("utf16le");

test("texts, replies and delivery reports pass through a real Kannel", async ({
	databaseUrl,
	untilEnd,
}, testInfo) => {
	const [adminPort, boxPort, phonePort, sendPort] = [
		await freePort(),
		await freePort(),
		await freePort(),
		await freePort(),
	];
	const mailbox = await untilEnd(startMailbox());
	const env = await testEnvironment(databaseUrl, { SMTP_URL: mailbox.url });
	const server = await untilEnd(
		startProductionServer({
			...env,
			SMS_URL: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms`,
			SMS_ENCODING: "query",
			SMS_FIELDS: JSON.stringify({
				username: "porchlight",
				password: "throwaway",
				from: OUR_NUMBER,
				to: "{to}",
				text: "{body}",
				charset: "UTF-8",
				"dlr-mask": "19",
				"dlr-url": `${env.PUBLIC_URL}/sms/status?token=${WEBHOOK_SECRET}&id={id}&status=%d`,
			}),
			SMS_UNICODE_FIELDS: '{"coding":"2"}',
		}),
	);

	const values = {
		adminPort,
		boxPort,
		phonePort,
		sendPort,
		webhooks: env.PUBLIC_URL,
		secret: WEBHOOK_SECRET,
	};
	const template = await readFile(new URL("kannel.conf", import.meta.url), "utf8");
	const config = testInfo.outputPath("kannel.conf");
	await writeFile(
		config,
		template.replace(/\{(\w+)\}/g, (_, name) => values[name]),
	);
	async function run(program, args, readyText) {
		const started = await startProcess(program, args, { env: { PATH }, readyText });
		return untilEnd({ ...started, stop: () => started.stop("SIGKILL") });
	}
	await run("bearerbox", [config], "Start-up done");
	await run("smsbox", [config], "Connected to bearerbox");
	const phone = await run(
		"fakesmsc",
		["-H", "127.0.0.1", "-r", phonePort, "-i", "0.01"],
		"interactive mode",
	);

	const manager = await openRestaurant({ ...server, codes: mailbox.codes });
	const sam = await manager.addParty("Sam", { phone: SAM_PHONE });
	await manager.post(`/parties/${sam}/messages`, { id: "hello", body: "José’s 李 👍" });
	await expect
		.poll(() => manager.thread(sam))
		.toMatchObject([{ status: "delivered" }, { status: "delivered" }]);
	await expect.poll(phone.output).toMatch(/you're on the list[^]*ucs-2/);
	expect(fromUcs2(phone.output().match(/\+\d+ ucs-2 ([^>]+)>/)[1])).toBe("José's 李 👍");

	phone.child.stdin.write(`${SAM_PHONE} ${OUR_NUMBER} ucs2 ${toUcs2("José’s 李 👍")}\n`);
	await expect
		.poll(() => manager.thread(sam))
		.toMatchObject([{}, {}, { direction: "in", body: "José’s 李 👍" }]);
});
