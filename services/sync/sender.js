import { ACTIONS } from "@porchlight/domain/actions.js";
import { isTextOvertaken } from "@porchlight/domain/queuedActions.js";
import { laterOf, shiftTime } from "@porchlight/domain/time.js";

const TRIES_AT_SERVER_ERROR = 4;

function requestFor([action, ...later], notBefore) {
	const { method, path, param } = ACTIONS[action.name];
	const { [param]: target, ...data } = action.args;
	return {
		method,
		path: path.replace(`:${param}`, target),
		data: isTextOvertaken(action, later) ? { ...data, skipText: true } : data,
		headers: {
			"Idempotency-Key": action.id,
			...(action.waited && { "Occurred-At": laterOf(action.at, notBefore) }),
		},
	};
}

const isRefusal = ({ status }) => status < 500 && status !== 401 && status !== 429;

/** Sends the queue one action at a time, in order, for as long as it takes. */
export function createSender({ request, queue, timing, onAnswer, onRefusal }) {
	let running = false;
	let stopped = false;
	let endPause;
	// The server times a live action on arrival, which can be after the next action was tapped.
	let notBefore;

	const pause = (failures) =>
		new Promise((resolve) => {
			const timer = setTimeout(
				resolve,
				Math.min(timing.firstRetry * 2 ** failures, timing.longestRetry),
			);
			endPause = () => resolve(clearTimeout(timer));
		});

	async function sendFirst() {
		const { id } = queue.queued()[0];
		let serverErrors = 0;
		for (let failures = 0; !stopped; failures += 1) {
			const { answer, error } = await request(requestFor(queue.queued(), notBefore)).then(
				(answer) => ({ answer }),
				(error) => ({ error }),
			);
			if (stopped) return;
			if (answer) {
				notBefore = shiftTime(answer.at, 1);
				return onAnswer(id, answer);
			}
			if (error.status === 500) serverErrors += 1;
			if (isRefusal(error) || serverErrors === TRIES_AT_SERVER_ERROR) return onRefusal(id, error);
			// Signing in again opens the restaurant afresh, with a new sender.
			if (error.status === 401) return stop();
			await pause(failures);
		}
	}

	async function start() {
		if (running) return;
		running = true;
		// Actions that are made together are all queued before the first is looked at.
		await Promise.resolve();
		while (!stopped && queue.queued().length) await sendFirst();
		running = false;
	}

	function stop() {
		stopped = true;
		endPause?.();
	}

	return { start, stop, hurry: () => endPause?.() };
}
