import { create } from "zustand";

// There is one sheet at a time, because iOS cannot present a modal while another is leaving.
// `discard` is set while the host is being asked whether to give up what she typed.
export const useSheetStore = create(() => ({ sheet: null, unsaved: false, modalShown: false }));

export function openSheet(sheet, onClose) {
	useSheetStore.getState().onClose?.();
	useSheetStore.setState({
		sheet,
		onClose,
		unsaved: false,
		discard: undefined,
		...(!sheet && { modalShown: false }),
	});
}

export const closeSheet = () => openSheet(null);

/** Like `openSheet`, but it asks first if that would lose something typed. */
export function replaceSheet(sheet) {
	if (useSheetStore.getState().unsaved) useSheetStore.setState({ discard: () => openSheet(sheet) });
	else openSheet(sheet);
}

export const leaveSheet = () => replaceSheet(null);
