import { ACTIONS } from "@porchlight/domain/actions.js";
import { summariseAction } from "@porchlight/domain/actionSummaries.js";
import { parseInput, Refusal } from "@porchlight/domain/refusal.js";
import { laterOf, shiftTime } from "@porchlight/domain/time.js";
import { applyAction } from "./projection.js";

/** Turns taps into queued actions. */
export function createDispatcher({ store, queue, sender, newId, now }) {
	function draft(name, input, id) {
		// Storage keeps no order, so each action's time is later than the one before.
		const last = queue.all().findLast((entry) => entry.name);
		const at = laterOf(now(), last && shiftTime(last.at, 1));
		const args = parseInput(ACTIONS[name].schema, input);
		return { id, name, args, at, summary: summariseAction(store.getState().view, name, args) };
	}

	/** Shows the action at once and gives its id, or throws the Refusal that the server would give. */
	function dispatch(name, input, id = newId()) {
		const { view, online } = store.getState();
		const action = draft(name, input, id);
		const next = applyAction(view, action, now());
		const args = { ...action.args, ...ACTIONS[name].asSeen?.(view, action.args) };
		queue.dismiss(id);
		queue.add({ ...action, args, status: "queued", waited: !online });
		store.setState({ view: next, now: action.at });
		sender.start();
		return id;
	}

	/** Keeps an action that `dispatch` refused, for the host to retry later. */
	function setAside(name, input, { code, message }, id = newId()) {
		queue.add({ ...draft(name, input, id), status: "refused", refusal: { code, message } });
	}

	/** Makes a refused action again, live, with those that depended on it. Throws if it is still refused. */
	function retry(id) {
		const [refused, ...held] = queue.withHeld(id);
		dispatch(refused.name, refused.args, id);
		for (const entry of held) {
			try {
				dispatch(entry.name, entry.args, entry.id);
			} catch (error) {
				if (!(error instanceof Refusal)) throw error;
				setAside(entry.name, entry.args, error, entry.id);
			}
		}
		return id;
	}

	return { dispatch, setAside, retry };
}
