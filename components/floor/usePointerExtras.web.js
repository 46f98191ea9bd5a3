import { useEffect, useRef } from "react";

const ZOOM_PER_WHEEL_PIXEL = 0.002;
// A trackpad's pinch arrives as small wheel steps with the control key down.
const PINCH_BOOST = 5;

/** Gives a ref for the canvas, which adds zooming by wheel. */
export function usePointerExtras(zoomBy) {
	const ref = useRef(null);

	useEffect(() => {
		const canvas = ref.current;
		const listening = new AbortController();
		const options = { passive: false, signal: listening.signal };

		function zoom(event) {
			event.preventDefault();
			const { left, top } = canvas.getBoundingClientRect();
			const factor = Math.exp(
				-event.deltaY * ZOOM_PER_WHEEL_PIXEL * (event.ctrlKey ? PINCH_BOOST : 1),
			);
			zoomBy(factor, { x: event.clientX - left, y: event.clientY - top });
		}

		canvas.addEventListener("wheel", zoom, options);
		// Left to the browser, a tap would also click the sheet that it opens, and a flick would swallow the next tap.
		for (const type of ["touchmove", "touchend"]) {
			canvas.addEventListener(type, (event) => event.cancelable && event.preventDefault(), options);
		}
		// Only the gesture needs these, and React would otherwise look into every one.
		for (const type of ["touchmove", "pointermove"]) {
			canvas.addEventListener(type, (event) => event.stopPropagation(), options);
		}
		// Focusing a table that is out of view scrolls its box, which would put touches out of step.
		canvas.addEventListener("scroll", ({ target }) => target.scrollTo(0, 0), {
			...options,
			capture: true,
		});
		return () => listening.abort();
	}, [zoomBy]);

	return ref;
}
