import { LIMITS } from "@porchlight/domain/limits.js";
import { QUOTE_STEP } from "@porchlight/domain/quote.js";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import NumberField from "../ui/NumberField.jsx";
import PickerField from "../ui/PickerField.jsx";
import Stack from "../ui/Stack.jsx";
import TextField from "../ui/TextField.jsx";
import { COUNTRY_OPTIONS, timeZoneOptions } from "./places.js";

export default function ProfileFields({ form }) {
	const country = useWatch({ control: form.control, name: "country" });
	const timeZones = useMemo(() => timeZoneOptions(country), [country]);
	return (
		<>
			<TextField form={form} name="name" label="Restaurant name" autoCapitalize="words" />
			<Stack row wrap gap="lg" style={styles.pair}>
				<NumberField
					form={form}
					name="capacity"
					label="Seating capacity"
					hint="The most guests you can seat."
					min={1}
					max={LIMITS.capacity}
					style={styles.half}
				/>
				<NumberField
					form={form}
					name="defaultQuoteMin"
					label="Default quote (min)"
					hint="Used until parties are seated."
					min={0}
					max={LIMITS.quoteMin}
					step={QUOTE_STEP}
					style={styles.half}
				/>
			</Stack>
			<PickerField
				form={form}
				name="country"
				label="Country"
				options={COUNTRY_OPTIONS}
				searchHint="Search countries"
			/>
			<PickerField
				form={form}
				name="timeZone"
				label="Time zone"
				options={timeZones}
				searchHint="Search by city"
			/>
		</>
	);
}

const styles = StyleSheet.create({
	pair: { alignItems: "flex-start" },
	half: { flexGrow: 1, flexBasis: 200 },
});
