/** Nobody can stand between this machine and itself, so such an address needs no TLS. */
export const isLoopback = (url) =>
	/^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
