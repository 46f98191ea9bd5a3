import nodemailer from "nodemailer";
import { isLoopback } from "../loopback.js";

const TIMEOUT_MS = "7000";

export function createMailer({ SMTP_URL, MAIL_FROM }) {
	const url = new URL(SMTP_URL);
	url.searchParams.set(isLoopback(url) ? "ignoreTLS" : "requireTLS", "true");
	for (const timeout of ["dnsTimeout", "connectionTimeout", "greetingTimeout", "socketTimeout"]) {
		url.searchParams.set(timeout, TIMEOUT_MS);
	}
	const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });

	return {
		sendCode: (address, code) =>
			transport.sendMail({
				to: { address },
				subject: `${code} is your Porchlight code`,
				text: `Your Porchlight sign-in code is ${code}.\n\nIt works once, for 10 minutes. If you didn't ask for it, you can ignore this mail.\n`,
			}),
	};
}
