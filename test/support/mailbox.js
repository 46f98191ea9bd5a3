import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

/** An SMTP server on loopback that keeps each mailed code in memory. */
export async function startMailbox(onCode) {
	const codes = [];
	const smtp = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		async onData(stream, { envelope }, done) {
			const { text } = await PostalMime.parse(await buffer(stream));
			const mail = { email: envelope.rcptTo[0].address, code: text.match(/\d{6}/)[0] };
			codes.push(mail);
			onCode?.(mail);
			done();
		},
	});
	await once(smtp.listen(0, "127.0.0.1"), "listening");
	return {
		url: `smtp://127.0.0.1:${smtp.server.address().port}`,
		codes,
		stop: () => new Promise((resolve) => smtp.close(resolve)),
	};
}
