import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

// Not expo-crypto's randomUUID, which throws in a browser on plain http.
export const newId = () => v4({ random: getRandomBytes(16) });
