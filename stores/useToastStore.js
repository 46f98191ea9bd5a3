import { create } from "zustand";

const MOST_AT_ONCE = 2;
let lastId = 0;

export const useToastStore = create(() => ({ toasts: [] }));

/** Takes `{ title, body?, tone?, action?: { label, onPress }, slot? }`. A toast replaces the last in its slot. */
export function showToast({ slot = "outcome", tone = "green", ...toast }) {
	lastId += 1;
	useToastStore.setState(({ toasts }) => ({
		toasts: [
			...toasts.filter((other) => other.slot !== slot),
			{ ...toast, slot, tone, id: lastId },
		].slice(-MOST_AT_ONCE),
	}));
}

export const showError = (error) => showToast({ tone: "red", title: error.message });

export const hideToast = (id) =>
	useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));

/** For when a restaurant closes: its toasts name its guests, and their buttons act on its data. */
export const hideRestaurantToasts = () =>
	useToastStore.setState(({ toasts }) => ({
		toasts: toasts.filter(({ slot }) => slot === "account"),
	}));
