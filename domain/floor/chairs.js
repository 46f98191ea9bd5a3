import { turn } from "./geometry.js";
import { CHAIR } from "./measures.js";

const STANDOFF = CHAIR.gap + CHAIR.depth / 2;

const chairWidth = (roomEach) => Math.min(CHAIR.width, roomEach * 0.75);
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

// Chairs go in facing pairs, to whichever sides leave the most elbow room. An odd one takes the head.
function aroundRectangle({ w, h, seats }) {
	let [onLong, onEnd] = [0, 0];
	for (let pair = 0; pair < Math.floor(seats / 2); pair += 1) {
		if (w / (onLong + 1) >= (h * 0.75) / (onEnd + 1)) onLong += 1;
		else onEnd += 1;
	}
	const side = (count, length, depth, rotation) =>
		times(count, (index) => ({
			...turn({ x: ((index + 0.5) / count - 0.5) * length, y: -depth / 2 - STANDOFF }, rotation),
			rotation,
			width: chairWidth(length / count),
		}));
	return [
		...side(onLong, w, h, 0),
		...side(onEnd + (seats % 2), h, w, 90),
		...side(onLong, w, h, 180),
		...side(onEnd, h, w, 270),
	];
}

// An oval is two half circles with straight sides between them. Its second half mirrors the first.
function aroundOval({ w, h, seats }) {
	const radius = h / 2 + STANDOFF;
	const straight = w - h;
	const curve = Math.PI * radius;
	const half = straight + curve;
	return times(seats, (index) => {
		const laps = (index * 2) / seats;
		const along = (laps % 1) * half;
		const onCurve = Math.min(Math.max(along - straight / 2, 0), curve);
		const onStraights = along - onCurve;
		const rotation = (onCurve / curve) * 180;
		const spoke = turn({ x: 0, y: -radius }, rotation);
		const mirror = laps < 1 ? 0 : 180;
		return {
			...turn({ x: Math.min(onStraights, straight - onStraights) + spoke.x, y: spoke.y }, mirror),
			rotation: rotation + mirror,
			width: chairWidth((half * 2) / seats),
		};
	});
}

/** Each chair's `{ x, y, rotation, width }`, measured from the table's centre. */
export function chairsAround({ shape, w, h, seats }) {
	const place = shape === "round" ? aroundOval : aroundRectangle;
	if (w >= h) return place({ w, h, seats });
	return place({ w: h, h: w, seats }).map((chair) => ({
		...chair,
		...turn(chair, 90),
		rotation: chair.rotation + 90,
	}));
}
