export const DEMO_LOGINS = { manager: "manager@demo.example", host: "host@demo.example" };
