/** What the fake Billing pays with. Only the dev server takes it. */
export const FAKE_LICENSE_KEY = "DEV-UNLIMITED";
