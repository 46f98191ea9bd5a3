import { Refusal } from "@porchlight/domain/refusal.js";
import { Server } from "socket.io";
import { z } from "zod/v3";

const credentials = z.object({ token: z.string().catch(""), restaurantId: z.string().catch("") });

/** Tablets only listen here. Everything that they change goes through HTTP. */
export function createSockets({ sessions, logger }) {
	const io = new Server({
		serveClient: false,
		maxHttpBufferSize: 4096,
		pingInterval: 10_000,
		pingTimeout: 8000,
	});

	io.use(async (socket, next) => {
		try {
			const { token, restaurantId } = credentials.parse(socket.handshake.auth);
			socket.data = await sessions.identifyMember(token, restaurantId);
			next();
		} catch (error) {
			next(new Error(error instanceof Refusal ? error.code : "unavailable"));
		}
	});

	io.on("connection", (socket) => {
		const { restaurantId, memberId, userId, tokenHash } = socket.data;
		socket.join([
			`restaurant:${restaurantId}`,
			`member:${memberId}`,
			`user:${userId}`,
			`session:${tokenHash}`,
		]);
		socket.on("disconnect", () => {
			sessions
				.markSeen(socket.data)
				.catch((error) => logger.warn({ error }, "A tablet's leaving was not recorded"));
		});
	});

	return {
		attach: (httpServer) => io.attach(httpServer),
		close: () => io.close(),
		announce: (restaurantId, event) => io.to(`restaurant:${restaurantId}`).emit("changes", event),
		hasTablet: (restaurantId) => io.sockets.adapter.rooms.has(`restaurant:${restaurantId}`),
		dropMember: (memberId) => io.in(`member:${memberId}`).disconnectSockets(true),
		dropSession: ({ tokenHash }) => io.in(`session:${tokenHash}`).disconnectSockets(true),
		dropOtherSessions: ({ userId, tokenHash }) =>
			io.in(`user:${userId}`).except(`session:${tokenHash}`).disconnectSockets(true),
	};
}
