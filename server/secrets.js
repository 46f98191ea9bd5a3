import { createHash, createHmac, randomBytes, timingSafeEqual } from "node:crypto";

export const randomToken = (bytes) => randomBytes(bytes).toString("base64url");

/** For secrets that are too long to guess. */
export const digest = (secret) => createHash("sha256").update(secret).digest("hex");

/** For values that could be found by trying them all, such as codes and phones. */
export const keyedDigest = (key, ...parts) =>
	createHmac("sha256", key).update(JSON.stringify(parts)).digest("hex");

export const isSameSecret = (a, b) =>
	timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));
