import { setTimeout as pause } from "node:timers/promises";
import { whyTooLate } from "@porchlight/domain/messages.js";
import { setOptedOut } from "@porchlight/domain/rules/guests.js";
import { recordDelivery } from "@porchlight/domain/rules/messages.js";
import { shiftTime } from "@porchlight/domain/time.js";
import { startJob } from "../job.js";
import { claim, releaseClaim, selectClaimedBefore, selectUnclaimed } from "./outboxQueries.js";
import { applyReports } from "./reports.js";
import { SendFailure } from "./sendFailure.js";

const SENDS_AT_ONCE = 16;
const SWEEP_EVERY_MS = 5000;
// Well past the gateway's timeout, so that only a send which died with its process is this old.
const CLAIM_LIFETIME_MS = 30_000;

/** Sends queued texts, each at most once, and each party's in order. */
export function startOutbox(services) {
	const { db, live, sendText, logger, now } = services;
	const sendingTo = new Map();
	const stopping = new AbortController();

	const record = (text, outcome) =>
		live.write(text.restaurantId, recordDelivery, {
			messageId: text.id,
			partyId: text.partyId,
			queuedAt: text.at,
			...outcome,
		});

	async function handleFailure(text, { failure, retryAfterMs }) {
		if (retryAfterMs) {
			await releaseClaim(db, text);
			return pause(retryAfterMs, undefined, { signal: stopping.signal }).catch(() => {});
		}
		if (failure === "optedOut")
			await live.write(text.restaurantId, setOptedOut, { phone: text.party.phone, optedOut: true });
		return record(text, { status: "failed", failure });
	}

	async function deliver(text) {
		const snapshot = await live.read(text.restaurantId);
		const [{ affectedRows }] = await claim(db, { ...text, now: now() });
		if (!affectedRows) return;
		try {
			const tooLate = whyTooLate(text, text.party, now());
			if (tooLate) throw new SendFailure(tooLate);
			const providerId = await sendText(snapshot, text.party.phone, text.body);
			await record(text, { status: "sent", providerId });
			if (providerId) await applyReports(services, providerId);
		} catch (error) {
			if (!(error instanceof SendFailure)) throw error;
			await handleFailure(text, error);
		}
	}

	async function deliverAndGoOn(text) {
		try {
			await deliver(text).finally(() => sendingTo.delete(text.partyId));
			sender.wake();
		} catch (error) {
			logger.error({ error }, "A text's outcome was not recorded");
		}
	}

	async function startDueSends() {
		const due = await selectUnclaimed(db, {
			busyPartyIds: [...sendingTo.keys()].join(),
			limit: SENDS_AT_ONCE - sendingTo.size,
		});
		for (const text of due) {
			if (!sendingTo.has(text.partyId)) sendingTo.set(text.partyId, deliverAndGoOn(text));
		}
	}

	async function failAbandonedSends() {
		const abandoned = await selectClaimedBefore(db, { time: shiftTime(now(), -CLAIM_LIFETIME_MS) });
		for (const text of abandoned) await record(text, { status: "failed", failure: "unconfirmed" });
	}

	const sender = startJob(
		{ name: "Sending texts", everyMs: SWEEP_EVERY_MS, logger },
		startDueSends,
	);
	const sweeper = startJob(
		{ name: "Sweeping texts", everyMs: SWEEP_EVERY_MS, logger },
		failAbandonedSends,
	);

	async function stop() {
		stopping.abort();
		await Promise.all([sender.stop(), sweeper.stop()]);
		await Promise.all(sendingTo.values());
	}

	return { wake: sender.wake, stop };
}
