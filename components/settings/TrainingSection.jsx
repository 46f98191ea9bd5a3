import { useNavigation } from "@react-navigation/native";
import { LESSONS } from "../training/lessons.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Stack from "../ui/Stack.jsx";
import Text from "../ui/Text.jsx";

export default function TrainingSection() {
	const navigation = useNavigation();
	return (
		<Card
			icon="school-outline"
			title="Training guide"
			subtitle="Five cards that get a new host started in two minutes."
		>
			{LESSONS.map(({ title }, index) => (
				<Stack key={title} row gap="xl">
					<Text variant="heading" tone="amber">
						{index + 1}
					</Text>
					<Text>{title}</Text>
				</Stack>
			))}
			<Button main label="Open the guide" onPress={() => navigation.navigate("Training")} />
		</Card>
	);
}
