import { create } from "zustand";

// By the clock, because a control that goes away with its tap never hears the finger lift.
const AWAKE_MS = 500;
let timer;

export const usePaneStore = create(() => ({ waking: null }));

/** For the press of a control that shows the Pane with this `name`, which gets ready while the finger is down. */
export const wakesPane = (name) => () => {
	usePaneStore.setState({ waking: name });
	clearTimeout(timer);
	timer = setTimeout(() => usePaneStore.setState({ waking: null }), AWAKE_MS);
};
