export async function centerOf(locator) {
	// Animated styles reach the page a frame after the state that they follow.
	await locator.evaluate(
		() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
	);
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

export const offset = (point, x, y) => ({ x: point.x + x, y: point.y + y });

/** Real multi-touch, through the browser's own input pipeline. Fingers are numbered from 0. */
export async function fingersOn(page) {
	const browser = await page.context().newCDPSession(page);
	const touching = new Map();
	const pointOf = (id) => ({ id, ...touching.get(id) });
	const send = (type, ids = [...touching.keys()]) =>
		browser.send("Input.dispatchTouchEvent", { type, touchPoints: ids.map(pointOf) });

	async function press(point, id = 0) {
		touching.set(id, point);
		await send("touchStart");
	}

	/** `targets` holds where each finger goes, by its number. */
	async function slide(targets, steps = 6) {
		const starts = new Map(touching);
		for (let step = 1; step <= steps; step += 1) {
			for (const [id, to] of Object.entries(targets)) {
				const from = starts.get(Number(id));
				touching.set(
					Number(id),
					offset(from, ((to.x - from.x) * step) / steps, ((to.y - from.y) * step) / steps),
				);
			}
			await send("touchMove");
		}
	}

	async function lift(id = 0) {
		await send("touchEnd", [id]);
		touching.delete(id);
	}

	return {
		press,
		slide,
		lift,

		async cancel() {
			await send("touchCancel", []);
			touching.clear();
		},

		async drag(from, to, steps) {
			await press(from);
			await slide([to], steps);
			await lift();
		},

		async pinch(from, to, steps) {
			await press(from[0], 0);
			await press(from[1], 1);
			await slide(to, steps);
			await lift(0);
			await lift(1);
		},
	};
}
