/** Only browsers have a wheel, and a click that trails a tap. See usePointerExtras.web.js. */
export function usePointerExtras() {
	return undefined;
}
