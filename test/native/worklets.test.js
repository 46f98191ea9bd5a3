import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";
import { scheduleOnRN } from "react-native-worklets";
import { canvasGesture } from "../../components/floor/canvasGesture.js";

/** Rebuilds a value as a device's UI thread gets it: worklets from their code, and plain functions unusable. */
function onUiThread(value) {
	if (value === scheduleOnRN) return (remote, ...args) => remote.original(...args);
	if (typeof value !== "function") return value;
	if (!value.__workletHash) {
		const refuse = () => {
			throw new Error(`${value.name} is not a worklet`);
		};
		return Object.assign(refuse, { original: value });
	}
	const closure = Object.entries(value.__closure).map(([name, captured]) => [
		name,
		onUiThread(captured),
	]);
	return runInNewContext(`(${value.__initData.code})`).bind({
		__closure: Object.fromEntries(closure),
	});
}

function shared(initial) {
	let value = initial;
	return { get: () => value, set: (next) => (value = next) };
}

const T1 = { id: "T1", shape: "rect", x: 200, y: 200, w: 100, h: 100, rotation: 0 };
const T2 = { ...T1, id: "T2", x: 500, shape: "round", rotation: 30 };

function aCanvas(scene) {
	const canvas = {
		camera: shared({ x: 0, y: 0, scale: 1 }),
		viewport: shared({ width: 800, height: 600 }),
		touch: shared(null),
		pull: shared(null),
		scene: scene && shared({ tables: [T1, T2], selectedIds: ["T1"], snapping: true, ...scene }),
		...Object.fromEntries(
			["onTap", "onViewMoved", "onGrab", "onTurn", "onRelease"].map((name) => [name, jest.fn()]),
		),
	};
	const { handlers } = canvasGesture(canvas);
	function touch(name, ...points) {
		const touches = points.map(([x, y], id) => ({ id, x, y }));
		onUiThread(handlers[name])(
			{ changedTouches: touches, allTouches: touches, numberOfTouches: 0 },
			{ activate() {}, end() {} },
		);
	}
	function gesture(from, to, ending = "onTouchesUp") {
		touch("onTouchesDown", ...from);
		touch("onTouchesMove", ...to);
		touch(ending, ...to);
		touch("onFinalize");
	}
	return { ...canvas, gesture };
}

test("the check itself catches a plain function that is called from a worklet", () => {
	const careless = () => {
		"worklet";
		readFileSync();
	};
	expect(onUiThread(careless)).toThrow("readFileSync is not a worklet");
});

test.each([
	["move", {}, [250, 250], [350, 253], { offset: { x: 100, y: 0 } }],
	["resize", {}, [322, 250], [382, 250], { frame: { x: 200, w: 160 } }],
	[
		"resize at a slant",
		{ selectedIds: ["T2"] },
		[576, 348],
		[591, 403],
		{ frame: { w: 140, h: 140 } },
	],
	["rotate", {}, [250, 134], [400, 250], { frame: { rotation: 90 } }],
	["lasso", { selectingSeveral: true }, [50, 50], [700, 400], { lasso: { w: 650, h: 350 } }],
])("%s runs on the UI thread", (_name, scene, from, to, outcome) => {
	const { gesture, onRelease } = aCanvas(scene);
	gesture([from], [to]);
	expect(onRelease.mock.calls).toMatchObject([[outcome]]);
});

test("tap, pan, pinch and cancel run on the UI thread", () => {
	const live = aCanvas();
	live.gesture([[250, 250]], [[252, 250]]);
	live.gesture([[250, 250]], [[200, 250]]);
	live.gesture(
		[
			[100, 0],
			[200, 0],
		],
		[
			[50, 0],
			[250, 0],
		],
	);
	expect([live.onTap.mock.calls.length, live.camera.get()]).toEqual([
		1,
		{ x: -250, y: 0, scale: 2 },
	]);

	const editor = aCanvas({});
	editor.gesture([[250, 250]], [[350, 250]], "onTouchesCancelled");
	expect(editor.onRelease.mock.calls).toEqual([[null]]);
});
