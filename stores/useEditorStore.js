import { create } from "zustand";

const UNDO_DEPTH = 200;

export const useEditorStore = create((set) => ({
	roomId: null,
	selectedIds: [],
	selectingSeveral: false,
	// What a finger holds, `{ kind, tables }`, and the angle that it has turned it to.
	grab: null,
	angle: null,
	// `{ originalId, copyId }`, from which Duplicate works out the offset to repeat.
	lastDuplicate: null,
	undoable: [],
	redoable: [],

	showRoom: (roomId) => set({ roomId, selectedIds: [] }),
	select: (selectedIds) => set({ selectedIds }),
	selectSeveral: (selectingSeveral) => set({ selectingSeveral }),
	remember: (step) =>
		set(({ undoable }) => ({ undoable: [...undoable, step].slice(-UNDO_DEPTH), redoable: [] })),
}));

export const resetEditor = (roomId) =>
	useEditorStore.setState({ ...useEditorStore.getInitialState(), roomId });
