import { randomUUID } from "node:crypto";
import { LIMITS } from "@porchlight/domain/limits.js";
import { Refusal } from "@porchlight/domain/refusal.js";
import { isLastManager } from "@porchlight/domain/roles.js";
import { requireRow, requireWithinLimit } from "@porchlight/domain/snapshot.js";
import { and, eq } from "drizzle-orm";
import { findOrCreateUser } from "../accounts/users.js";
import { members, users } from "../database/schema.js";

const theMember = (restaurantId, id) =>
	and(eq(members.restaurantId, restaurantId), eq(members.id, id));

export const listMembers = (db, restaurantId) =>
	db
		.select({
			id: members.id,
			restaurantId: members.restaurantId,
			userId: members.userId,
			email: users.email,
			role: members.role,
			lastSeenAt: members.lastSeenAt,
		})
		.from(members)
		.innerJoin(users, eq(users.id, members.userId))
		.where(eq(members.restaurantId, restaurantId))
		.orderBy(users.email);

export async function addMember(tx, restaurantId, { email, role }) {
	const staff = await listMembers(tx, restaurantId);
	requireWithinLimit(staff.length + 1, LIMITS.members, "staff");
	if (staff.some((member) => member.email === email)) {
		throw new Refusal("already_member", `${email} is already on the staff.`, "email");
	}
	const user = await findOrCreateUser(tx, email);
	const member = { id: randomUUID(), restaurantId, userId: user.id, role, lastSeenAt: null };
	await tx.insert(members).values(member);
	return { ...member, email };
}

async function requireChangeable(tx, restaurantId, memberId, newRole) {
	const staff = await listMembers(tx, restaurantId);
	const member = requireRow(staff, memberId, "member");
	if (newRole !== "manager" && isLastManager(staff, member)) {
		throw new Refusal("last_manager", "A restaurant needs a manager. Make someone else one first.");
	}
	return member;
}

export async function changeRole(tx, restaurantId, memberId, role) {
	const member = await requireChangeable(tx, restaurantId, memberId, role);
	await tx.update(members).set({ role }).where(theMember(restaurantId, memberId));
	return { ...member, role };
}

export async function removeMember(tx, restaurantId, memberId) {
	const member = await requireChangeable(tx, restaurantId, memberId, null);
	await tx.delete(members).where(theMember(restaurantId, memberId));
	return member;
}
