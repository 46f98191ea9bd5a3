import AnalyticsPicture from "./AnalyticsPicture.jsx";
import MapPicture from "./MapPicture.jsx";
import PartyPicture from "./PartyPicture.jsx";
import ServersPicture from "./ServersPicture.jsx";
import TextsPicture from "./TextsPicture.jsx";

export const LESSONS = [
	{
		title: "Build your floor map",
		body: "In Floor, a manager opens the map editor. Tap a table to add it, drag it into place, and pull its handles to resize or turn it.",
		Picture: MapPicture,
	},
	{
		title: "Add your servers",
		body: "In Servers, a manager starts each shift and taps its tables. Porchlight counts the guests and tells you who is next up.",
		Picture: ServersPicture,
	},
	{
		title: "Add a party",
		body: "Tap Add party and take a name and a size. The quote fills itself in. With a phone number, they get a text and can wander off.",
		Picture: PartyPicture,
	},
	{
		title: "Notify and seat",
		body: "Tap Notify when the table is ready, and watch for the reply. When they arrive, tap Seat and then their table.",
		Picture: TextsPicture,
	},
	{
		title: "Read your analytics",
		body: "Managers see how long guests wait and when they come, to quote honestly and schedule for the rush.",
		Picture: AnalyticsPicture,
	},
];
