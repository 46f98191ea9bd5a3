import { create } from "zustand";

export const usePaneStore = create(() => ({ waking: null }));

/** Props for a control that shows the Pane with this `name`, which then gets ready while the finger is down. */
export const wakesPane = (name) => ({
	onPressIn: () => usePaneStore.setState({ waking: name }),
	onPressOut: () => usePaneStore.setState({ waking: null }),
});
