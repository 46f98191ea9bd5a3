import { useLayoutEffect } from "react";

/**
 * A browser leaves a caret wherever text was last tapped or typed. Once that place `isGone`, Chromium
 * searches the page for another several times a frame, and each search takes about 10 ms.
 */
export function useCaretRemoval(isGone) {
	useLayoutEffect(() => {
		if (isGone && !document.activeElement.matches("input, textarea"))
			document.getSelection().removeAllRanges();
	}, [isGone]);
}
