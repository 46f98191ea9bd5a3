import { guestNews } from "@porchlight/domain/news.js";
import { toIso } from "@porchlight/domain/time.js";
import { createStore } from "zustand/vanilla";
import { deferred } from "./deferred.js";
import { openDeviceStorage } from "./deviceStorage.js";
import { createDispatcher } from "./dispatcher.js";
import { project, reuseUnchanged } from "./projection.js";
import { createSender } from "./sender.js";
import { createServerCopy } from "./serverCopy.js";
import { listenForChanges } from "./socket.js";
import { createWriteQueue } from "./writeQueue.js";

const SHORT_QUEUE = 10;
const TIMING_MS = {
	request: 8000,
	firstRetry: 250,
	longestRetry: 3000,
	refetch: 30_000,
	gapGrace: 100,
	save: 500,
};

/**
 * Keeps one restaurant on this device in step with the server. Its `store` holds the `view` to
 * show, the server's time (`now`), the queue's `entries`, whether it is `online`, and any `storageProblem`.
 * `tell` is how the host hears of `news`, a `refusal`, a `notice` and `lostAccess`.
 */
export function createSync(options) {
	const { restaurantId, api, storage, queryClient, newId, tell } = options;
	const { timing = TIMING_MS, deviceTime = () => Date.now(), listen = listenForChanges } = options;
	const store = createStore(() => ({
		view: null,
		now: null,
		entries: [],
		online: true,
		storageProblem: null,
	}));
	let clockOffset = 0;
	let stopListening;
	let closed = false;

	const now = () => toIso(deviceTime() + clockOffset);

	const disk = openDeviceStorage(storage, restaurantId, (isStored) => {
		const storageProblem = isStored ? null : "write";
		if (storageProblem !== store.getState().storageProblem) store.setState({ storageProblem });
	});
	const queue = createWriteQueue(disk, (entries) => store.setState({ entries }));
	const copy = createServerCopy({ queryClient, restaurantId, fetchSnapshot, timing, onChange });
	const sender = createSender({ request, queue, timing, onAnswer, onRefusal });

	function setOnline(online) {
		if (closed || online === store.getState().online) return;
		store.setState({ online });
		if (online) sender.hurry();
		else queue.markWaited();
	}

	async function request({ path, ...config }) {
		const isAnswer = (data) => Number.isInteger(data?.revision);
		try {
			const answer = await api.request({
				...config,
				url: `/restaurants/${restaurantId}${path}`,
				timeout: timing.request,
				isAnswer,
			});
			setOnline(true);
			return answer;
		} catch (error) {
			if (!config.signal?.aborted) setOnline(error.status < 500);
			if (error.code === "not_a_member") tell.lostAccess();
			throw error;
		}
	}

	async function fetchSnapshot(signal) {
		const askedAt = deviceTime();
		const { lastActionId, ...snapshot } = await request({ path: "/snapshot", signal });
		clockOffset = Math.round(Date.parse(snapshot.serverTime) - (askedAt + deviceTime()) / 2);
		queue.markApplied(lastActionId, snapshot.revision);
		return snapshot;
	}

	const saving = deferred(async () => {
		const snapshot = copy.current();
		const isStored = snapshot && (await disk.saveSnapshot({ snapshot, clockOffset }));
		if (isStored && !closed) queue.prune(snapshot.revision, now());
	});

	const drawing = deferred(() => {
		const view = copy.current() && project(copy.current(), queue.all(), now());
		if (view) store.setState((state) => ({ view: reuseUnchanged(state.view, view), now: now() }));
	});

	// Each redraw runs the whole queue again, so a long queue is redrawn less often.
	function redraw() {
		const backlog = queue.queued().length;
		if (backlog > SHORT_QUEUE && store.getState().view) drawing.within(backlog * 2);
		else drawing.now();
	}

	function onChange(snapshot, before) {
		redraw();
		saving.within(timing.save);
		if (before) guestNews(before, snapshot).forEach(tell.news);
	}

	function onChanges(event) {
		queue.markApplied(event.actionId, event.revision);
		copy.hear(event);
	}

	function onAnswer(id, answer) {
		queue.accept(id, answer);
		copy.hear(answer);
		saving.within(timing.save);
		if (answer.notice) tell.notice(queue.withHeld(id)[0]);
	}

	function onRefusal(id, refusal) {
		queue.refuse(id, refusal);
		redraw();
		tell.refusal(queue.withHeld(id)[0]);
		// The rules passed it here, so the server knows something that this device does not.
		copy.refresh();
	}

	/** Nothing starts until the stored queue has been read, or new actions would overtake it. */
	async function open() {
		const stored = await disk.read().catch(() => store.setState({ storageProblem: "read" }));
		if (!stored || closed || stopListening) return;
		store.setState({ storageProblem: null });
		clockOffset = stored.clockOffset ?? 0;
		queue.restore(stored.entries);
		queue.markWaited();
		if (stored.snapshot) copy.set(stored.snapshot);
		stopListening = listen({ api, restaurantId, timing, onChanges, onInterruption: copy.refresh });
		copy.refresh();
		sender.start();
	}

	function close() {
		saving.flush();
		drawing.flush();
		closed = true;
		stopListening?.();
		sender.stop();
		copy.close();
		return disk.finish();
	}

	return {
		restaurantId,
		store,
		now,
		open,
		close,
		view: () => store.getState().view,
		tick: () => store.setState({ now: now() }),
		refresh: () => stopListening && copy.refresh(),
		dismiss: queue.dismiss,
		...createDispatcher({ store, queue, sender, newId, now }),
	};
}
