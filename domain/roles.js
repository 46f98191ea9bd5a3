export const ROLES = ["host", "manager"];

/** Managers can do everything a host can. */
export const mayActAs = (role, neededRole) => role === "manager" || role === neededRole;
