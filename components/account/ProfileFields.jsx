import { LIMITS } from "@porchlight/domain/limits.js";
import { QUOTE_STEP } from "@porchlight/domain/quote.js";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import FieldPair from "../ui/FieldPair.jsx";
import NumberField from "../ui/NumberField.jsx";
import PickerField from "../ui/PickerField.jsx";
import TextField from "../ui/TextField.jsx";
import { COUNTRY_OPTIONS, timeZoneOptions } from "./places.js";

export default function ProfileFields({ form }) {
	const country = useWatch({ control: form.control, name: "country" });
	const timeZones = useMemo(() => timeZoneOptions(country), [country]);
	return (
		<>
			<TextField
				form={form}
				name="name"
				label="Restaurant name"
				onSubmitEditing={null}
				autoCapitalize="words"
			/>
			<FieldPair minWidth={200}>
				<NumberField
					form={form}
					name="capacity"
					label="Seating capacity"
					hint="The most guests you can seat."
					min={1}
					max={LIMITS.capacity}
				/>
				<NumberField
					form={form}
					name="defaultQuoteMin"
					label="Default quote (min)"
					hint="Used until parties are seated."
					min={0}
					max={LIMITS.quoteMin}
					step={QUOTE_STEP}
				/>
			</FieldPair>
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
