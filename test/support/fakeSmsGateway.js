import { randomUUID } from "node:crypto";

/** An SmsGateway that records what it is given, and calls the webhooks as a provider would. */
export function createFakeSmsGateway({ url, secret }) {
	const sent = [];
	const nextSends = [];

	async function callWebhook(path, body) {
		const response = await fetch(url + path, {
			method: "POST",
			headers: { Authorization: `Bearer ${secret}`, "Content-Type": "application/json" },
			body: JSON.stringify(body),
		});
		if (!response.ok)
			throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
	}

	return {
		sent,
		async send(to, body) {
			const id = randomUUID();
			await nextSends.shift()?.(id);
			sent.push({ id, to, body, at: Date.now() });
			return id;
		},
		/** Runs inside the next `send`, which fails if it throws and hangs while it does. */
		onNextSend: (behaviour) => nextSends.push(behaviour),
		textsTo: (phone) => sent.filter(({ to }) => to === phone).map(({ body }) => body),
		reply: (from, body, id = randomUUID()) => callWebhook("/sms/inbound", { from, body, id }),
		report: (id, status) => callWebhook("/sms/status", { id, status }),
	};
}
