/** Holds up whatever calls `pass()` until `open()`. `reached` resolves when something is waiting. */
export function gate() {
	let open, arrive;
	const opened = new Promise((resolve) => (open = resolve));
	const reached = new Promise((resolve) => (arrive = resolve));
	function pass() {
		arrive();
		return opened;
	}
	return { pass, open, reached };
}
