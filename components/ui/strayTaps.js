const DOUBLE_TAP = { ms: 300, pixels: 16 };

let last = {};

/**
 * True for the second half of a double tap that lands on another control than the first half did,
 * because that opened a sheet or moved a row. `control` is anything that tells controls apart.
 */
export function isStrayTap(control, x, y) {
	const time = Date.now();
	const isDouble =
		time - last.time < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.pixels;
	if (isDouble && control !== last.control) return true;
	// A keyboard or a screen reader taps at no point at all.
	last = x ? { control, x, y, time } : {};
	return false;
}

/** Two taps with typing between them are not a double tap. */
export function forgetLastTap() {
	last = {};
}
