import { recordDelivery } from "@porchlight/domain/rules/messages.js";
import { and, eq, ne } from "drizzle-orm";
import { gatewayReceipts, messages } from "../database/schema.js";

// The numbers are Kannel's. Words for steps along the way, such as "sending", tell us nothing new.
const FINAL_WORDS = {
	delivered: ["delivered", "1"],
	failed: ["failed", "undelivered", "rejected", "expired", "2", "16"],
};

/** A report can come before `send()` has returned its id, so the outbox calls this too. */
export async function applyReports({ db, live }, providerId) {
	const reports = await db
		.select({
			restaurantId: messages.restaurantId,
			messageId: messages.id,
			status: gatewayReceipts.status,
		})
		.from(gatewayReceipts)
		.innerJoin(
			messages,
			and(eq(messages.providerId, gatewayReceipts.providerId), eq(messages.direction, "out")),
		)
		.where(and(eq(gatewayReceipts.providerId, providerId), ne(gatewayReceipts.status, "received")));
	for (const { restaurantId, ...report } of reports) {
		const failure = report.status === "failed" ? "undelivered" : null;
		await live.write(restaurantId, recordDelivery, { ...report, failure });
	}
}

export async function receiveReport(services, { providerId, word }) {
	const status = Object.keys(FINAL_WORDS).find((key) =>
		FINAL_WORDS[key].includes(word.toLowerCase()),
	);
	if (!status) return;
	await services.db
		.insert(gatewayReceipts)
		.ignore()
		.values({ providerId, status, at: services.now() });
	await applyReports(services, providerId);
}
