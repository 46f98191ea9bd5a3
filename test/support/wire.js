import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A TCP relay to one of the test's own servers, which can be cut and mended. */
export async function startWire(targetUrl) {
	const { hostname, port } = new URL(targetUrl);
	const sockets = new Set();
	let isCut = false;
	let bytes = 0;

	const relay = createServer((near) => {
		if (isCut) return near.destroy();
		const far = connect(port || 3306, hostname).on("data", (chunk) => (bytes += chunk.length));
		for (const [from, to] of [
			[near, far],
			[far, near],
		]) {
			sockets.add(from);
			from.setNoDelay().pipe(to);
			from.on("error", () => to.destroy()).on("close", () => sockets.delete(from));
		}
	});
	await once(relay.listen(0, "127.0.0.1"), "listening");

	function cut() {
		isCut = true;
		for (const socket of sockets) socket.destroy();
	}

	const url = Object.assign(new URL(targetUrl), { host: `127.0.0.1:${relay.address().port}` });
	return {
		url: url.href.replace(/\/$/, ""),
		cut,
		bytesReceived: () => bytes,
		mend: () => (isCut = false),
		stop: () => cut(relay.close()),
	};
}
