import Heatmap from "../analytics/Heatmap.jsx";
import Card from "../ui/Card.jsx";

const WEEKDAYS = ["Wed", "Thu", "Fri", "Sat", "Sun"].map((label, weekday) => ({ label, weekday }));
const HOURS = ["5pm", "6pm", "7pm", "8pm"].map((label, hour) => ({ label, hour }));
const COUNTS = [
	[2, 5, 7, 3],
	[3, 7, 9, 5],
	[8, 16, 22, 17],
	[9, 18, 24, 19],
	[6, 11, 8, 3],
];

export default function AnalyticsPicture() {
	return (
		<Card>
			<Heatmap counts={COUNTS} weekdays={WEEKDAYS} hours={HOURS} />
		</Card>
	);
}
