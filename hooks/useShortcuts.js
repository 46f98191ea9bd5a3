/** React Native reports keys only to text fields. See useShortcuts.web.js. */
export function useShortcuts() {}
