import ShiftHeadline from "../servers/ShiftHeadline.jsx";
import Card from "../ui/Card.jsx";

export default function ServersPicture() {
	return (
		<Card>
			<ShiftHeadline server={{ name: "Ana", colorIndex: 0 }} detail="14 guests" />
			<ShiftHeadline server={{ name: "Ben", colorIndex: 1 }} detail="9 guests" isNextUp />
			<ShiftHeadline server={{ name: "Cleo", colorIndex: 2 }} detail="12 guests" />
		</Card>
	);
}
