// On a device only a focused field has a caret.
export function useCaretRemoval() {}
