import { useEffect, useEffectEvent } from "react";
import { useSheetStore } from "../stores/useSheetStore.js";

/** Runs `shortcuts[keys]` for keys like "delete" or "mod+shift+z", where "mod" is Control or Command. */
export function useShortcuts(shortcuts) {
	const onKeyDown = useEffectEvent((event) => {
		if (event.target.matches("input, textarea") || useSheetStore.getState().sheet) return;
		const keys = [
			(event.ctrlKey || event.metaKey) && "mod",
			event.shiftKey && "shift",
			event.key.toLowerCase(),
		];
		const run = shortcuts[keys.filter(Boolean).join("+")];
		if (!run) return;
		event.preventDefault();
		run();
	});

	useEffect(() => {
		const listener = (event) => onKeyDown(event);
		document.addEventListener("keydown", listener);
		return () => document.removeEventListener("keydown", listener);
	}, []);
}
