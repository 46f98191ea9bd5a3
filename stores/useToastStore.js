import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export const TOAST_MS = 7000;
let lastId = 0;

export const useToastStore = create(() => ({ toasts: [] }));

/** Takes `{ title, body?, tone?, action?: { label, onPress }, slot? }`. A toast replaces the last in its slot. */
export function showToast({ slot = "outcome", tone = "green", ...words }) {
	lastId += 1;
	const toast = { ...words, slot, tone, id: lastId, hiddenAt: Date.now() + TOAST_MS };
	useToastStore.setState(({ toasts }) => ({
		toasts: [...toasts.filter((other) => other.slot !== slot), toast],
	}));
	AccessibilityInfo.announceForAccessibility(toast.title);
	setTimeout(() => hideToast(toast.id), TOAST_MS);
}

export const showError = (error) => showToast({ tone: "red", title: error.message });

const keepOnly = (isKept) =>
	useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter(isKept) }));

export const hideToast = (id) => keepOnly((toast) => toast.id !== id);

export const isOutcome = ({ slot }) => slot === "outcome";

export const hideOutcome = () => keepOnly((toast) => !isOutcome(toast));

/** For when a restaurant closes: its toasts name its guests, and their buttons act on its data. */
export const hideRestaurantToasts = () => keepOnly(({ slot }) => slot === "account");
