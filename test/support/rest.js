import { expect } from "@playwright/test";

const PRESSED_OPACITY = "0.65";

const nothingIsPressed = (opacity) =>
	[...document.querySelectorAll("[tabindex]")].every(
		(control) => getComputedStyle(control).opacity !== opacity,
	);

async function drawingEnded() {
	await new Promise((idle) => window.requestIdleCallback(idle));
	const brief = document
		.getAnimations()
		.filter(({ effect }) => effect.getComputedTiming().endTime < 1000);
	await Promise.allSettled(brief.map(({ finished }) => finished));
}

/** Waits until a page looks as it will stay: the last press has faded, and its panes are filled. */
export async function comeToRest(page) {
	await expect.poll(() => page.evaluate(nothingIsPressed, PRESSED_OPACITY)).toBe(true);
	await page.evaluate(drawingEnded);
}
