import { countSegments, isGsm } from "@porchlight/domain/sms.js";
import { DEFAULT_TEMPLATES, fillTemplate, PLACEHOLDERS } from "@porchlight/domain/templates.js";
import { characterCount, countOf } from "@porchlight/domain/text.js";
import { useRef } from "react";
import { useWatch } from "react-hook-form";
import { useRestaurant } from "../../hooks/useRestaurant.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Field from "../ui/Field.jsx";
import SpeechBubble from "../ui/SpeechBubble.jsx";
import Stack from "../ui/Stack.jsx";
import TextField from "../ui/TextField.jsx";

const EXAMPLE_PARTY = { name: "Sam", size: 4, quotedMin: 25, linkToken: "a1B2c3D4e5F6g7H8" };

export default function TemplateCard({ form, name, ...card }) {
	const template = useWatch({ control: form.control, name });
	const preview = useRestaurant((view) => fillTemplate(template, view, EXAMPLE_PARTY));
	const caret = useRef(null);
	const write = (text) => form.setValue(name, text, { shouldDirty: true, shouldValidate: true });

	function insert(placeholder) {
		const { start, end } = caret.current ?? { start: template.length, end: template.length };
		const upToCaret = `${template.slice(0, start)}{${placeholder}}`;
		caret.current = { start: upToCaret.length, end: upToCaret.length };
		write(upToCaret + template.slice(end));
	}

	const length = `${countOf(characterCount(preview), "character")}, sent as ${countOf(countSegments(preview), "text")}.`;
	return (
		<Card {...card}>
			<TextField
				form={form}
				name={name}
				label={`${card.title} text`}
				multiline
				onSelectionChange={({ nativeEvent }) => (caret.current = nativeEvent.selection)}
			/>
			<Stack row wrap gap="xs">
				{PLACEHOLDERS.map((placeholder) => (
					<Button
						key={placeholder}
						label={`{${placeholder}}`}
						onPress={() => insert(placeholder)}
					/>
				))}
				<Button
					quiet
					icon="refresh"
					label="Reset"
					disabled={template === DEFAULT_TEMPLATES[name]}
					onPress={() => write(DEFAULT_TEMPLATES[name])}
				/>
			</Stack>
			<Field
				label="Preview"
				hint={isGsm(preview) ? length : `${length} Emoji and some accents make each text shorter.`}
			>
				<SpeechBubble>{preview}</SpeechBubble>
			</Field>
		</Card>
	);
}
