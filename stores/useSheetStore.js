import { create } from "zustand";

const CLOSED = { sheet: null, onClose: undefined, unsaved: false, askingToDiscard: false };

// There is one sheet at a time, because iOS cannot present a modal while another is leaving.
export const useSheetStore = create(() => CLOSED);

export function openSheet(sheet, onClose) {
	useSheetStore.getState().onClose?.();
	useSheetStore.setState({ ...CLOSED, sheet, onClose });
}

export const closeSheet = () => openSheet(null);

/** Like `openSheet`, unless that would lose something typed: then it asks about that instead. */
export function replaceSheet(sheet) {
	if (useSheetStore.getState().unsaved) useSheetStore.setState({ askingToDiscard: true });
	else openSheet(sheet);
}

export const leaveSheet = () => replaceSheet(null);
