import { create } from "zustand";

const UNDO_DEPTH = 200;

export const useEditorStore = create((set) => ({
	roomId: null,
	selectedIds: [],
	selectingSeveral: false,
	// What a finger holds, `{ kind, tables }`, and the table as it would be if it let go now.
	grab: null,
	preview: null,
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
