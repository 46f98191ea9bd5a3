import { StyleSheet } from "react-native";
import Button from "../ui/Button.jsx";
import Notice from "../ui/Notice.jsx";
import Stack from "../ui/Stack.jsx";

export default function SaveBar({ form }) {
	return (
		<>
			<Notice message={form.problem} />
			<Stack row style={styles.bar}>
				{form.isDirty && <Button quiet label="Discard" onPress={form.discard} />}
				<Button main label="Save changes" disabled={!form.isDirty} onPress={form.submit} />
			</Stack>
		</>
	);
}

const styles = StyleSheet.create({ bar: { justifyContent: "flex-end" } });
