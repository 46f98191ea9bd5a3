export const ROLES = ["host", "manager"];

/** Managers can do everything a host can. */
export const mayActAs = (role, neededRole) => role === "manager" || role === neededRole;

export const isLastManager = (staff, member) =>
	!staff.some((other) => other.id !== member.id && other.role === "manager");
