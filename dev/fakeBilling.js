import { createBilling } from "../services/billingService.js";
import { FAKE_LICENSE_KEY } from "./fakeLicense.js";

/** Flips the tier at once, without asking for a key. */
export const createFakeBilling = (api) =>
	createBilling(api, ({ redeem }) => redeem(FAKE_LICENSE_KEY));
