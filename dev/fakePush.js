import { create } from "zustand";

/** How many pushes there have been, which the dev bar shows as a badge. */
export const usePushCount = create(() => 0);

export const fakePush = {
	async register() {
		console.log("[push] register");
		return "dev-push-token";
	},

	clear: async () => usePushCount.setState(0, true),

	async notify(deviceId, title, body) {
		console.log("[push] notify", { deviceId, title, body });
		usePushCount.setState((count) => count + 1, true);
	},
};
