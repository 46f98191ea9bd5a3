import { keepRoomInView, panned, pinched, toRoom } from "@porchlight/domain/floor/camera.js";
import { distanceBetween } from "@porchlight/domain/floor/geometry.js";
import { grabAt, pullTo } from "@porchlight/domain/floor/grab.js";
import { TAP_SLOP } from "@porchlight/domain/floor/measures.js";
import { Gesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

/**
 * Every touch on a canvas: tap, pan, pinch and, given an editor's `scene`, dragging what is under
 * the finger. It follows fingers by id, so that a palm or a second finger cannot disturb a drag.
 * `camera`, `viewport`, `touch`, `scene` and `pull` are shared values.
 */
export function canvasGesture({
	camera,
	viewport,
	touch,
	onTap,
	onViewMoved,
	scene,
	pull,
	onGrab,
	onTurn,
	onRelease,
}) {
	const begin = (mode, fingers) => {
		"worklet";
		touch.set({ mode, fingers, camera: camera.get() });
	};

	const look = (next) => {
		"worklet";
		camera.set(keepRoomInView(next, viewport.get()));
	};

	const startDragging = (press) => {
		"worklet";
		const grab =
			scene && grabAt(scene.get(), toRoom(press.camera, press.fingers[0]), press.camera.scale);
		touch.set({ ...press, mode: grab ? "edit" : "pan", grab });
		if (grab) scheduleOnRN(onGrab, { kind: grab.kind, tables: grab.tables });
	};

	const edit = ({ grab, camera: view }, finger) => {
		"worklet";
		const outcome = pullTo(grab, toRoom(view, finger));
		pull.set(outcome);
		if (grab.kind === "rotate") scheduleOnRN(onTurn, outcome.frame.rotation);
	};

	const abandon = () => {
		"worklet";
		const mode = touch.get()?.mode;
		if (mode === "edit") scheduleOnRN(onRelease, null);
		if (mode === "pan" || mode === "pinch") scheduleOnRN(onViewMoved);
		touch.set(null);
	};

	const oursAmong = (touches) => {
		"worklet";
		return touches.find(({ id }) => touch.get()?.fingers.some((finger) => finger.id === id));
	};

	return Gesture.Manual()
		.onTouchesDown(({ changedTouches, allTouches }, manager) => {
			"worklet";
			for (const finger of changedTouches) {
				const mode = touch.get()?.mode;
				if (!mode) begin("press", [finger]);
				else if (mode === "press" || mode === "pan")
					begin("pinch", [oursAmong(allTouches), finger]);
			}
			manager.activate();
		})
		.onTouchesMove(({ allTouches }) => {
			"worklet";
			if (!touch.get()) return;
			const from = touch.get().fingers;
			const to = from.map((finger) => allTouches.find(({ id }) => id === finger.id) ?? finger);
			if (touch.get().mode === "press" && distanceBetween(from[0], to[0]) > TAP_SLOP)
				startDragging(touch.get());
			const current = touch.get();
			if (current.mode === "pinch") look(pinched(current.camera, from, to));
			if (current.mode === "pan") look(panned(current.camera, from[0], to[0]));
			if (current.mode === "edit") edit(current, to[0]);
		})
		.onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
			"worklet";
			const lifted = oursAmong(changedTouches);
			if (lifted) {
				const { mode, grab, camera: view } = touch.get();
				touch.set(null);
				if (mode === "press") scheduleOnRN(onTap, lifted, view);
				else if (mode === "edit") scheduleOnRN(onRelease, pullTo(grab, toRoom(view, lifted)));
				else scheduleOnRN(onViewMoved);
			}
			if (numberOfTouches === 0) manager.end();
		})
		.onTouchesCancelled(({ changedTouches }) => {
			"worklet";
			if (oursAmong(changedTouches)) abandon();
		})
		.onFinalize(abandon);
}
