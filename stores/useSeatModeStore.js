import { create } from "zustand";

export const useSeatModeStore = create(() => ({ partyId: null, moving: false }));

export const enterSeatMode = (party) =>
	useSeatModeStore.setState({ partyId: party.id, moving: party.status === "seated" });

export const leaveSeatMode = () => useSeatModeStore.setState({ partyId: null });
