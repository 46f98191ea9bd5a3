import pLimit from "p-limit";

/** Background work that runs now, on a timer and when woken, and never twice at once. */
export function startJob({ name, everyMs, logger }, work) {
	const oneAtATime = pLimit(1);
	let stopped = false;
	let nextRun;

	function wake() {
		nextRun ??= oneAtATime(async () => {
			nextRun = undefined;
			if (!stopped) await work().catch((error) => logger.error({ error }, `${name} failed`));
		});
		return nextRun;
	}

	const timer = setInterval(wake, everyMs);
	wake();

	function stop() {
		stopped = true;
		clearInterval(timer);
		return wake();
	}

	return { wake, stop };
}
