/** Work that is put off, and then done once however often it was asked for meanwhile. */
export function deferred(work) {
	let timer;

	function now() {
		clearTimeout(timer);
		timer = undefined;
		work();
	}

	return {
		now,
		within: (ms) => (timer ??= setTimeout(now, ms)),
		flush: () => timer && now(),
	};
}
