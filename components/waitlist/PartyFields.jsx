import { LIMITS } from "@porchlight/domain/limits.js";
import { openParties } from "@porchlight/domain/parties.js";
import { readPhone } from "@porchlight/domain/phone.js";
import { QUOTE_STEP } from "@porchlight/domain/quote.js";
import { memo } from "react";
import { useWatch } from "react-hook-form";
import { useLayout } from "../../hooks/useLayout.js";
import { useProfile, useRestaurant } from "../../hooks/useRestaurant.js";
import FieldPair from "../ui/FieldPair.jsx";
import NumberField from "../ui/NumberField.jsx";
import PhoneField from "../ui/PhoneField.jsx";
import Pills, { numberOptions } from "../ui/Pills.jsx";
import Stack from "../ui/Stack.jsx";
import TextField from "../ui/TextField.jsx";

const QUICK_SIZES = numberOptions([1, 2, 3, 4, 5, 6, 7, 8]);
const QUICK_SIZES_ON_PHONE = QUICK_SIZES.slice(0, 6);

function PartyFields({ party, ...form }) {
	const { isPhone } = useLayout();
	const { country } = useProfile();
	const [size, typedPhone] = useWatch({ control: form.control, name: ["size", "phone"] });
	const { phone } = readPhone(typedPhone, country);
	const twin = useRestaurant(
		(view) =>
			phone && openParties(view).find((other) => other.phone === phone && other.id !== party?.id),
	);

	return (
		<>
			<TextField
				form={form}
				name="name"
				label="Name"
				next="phone"
				autoCapitalize="words"
				autoFocus={!party}
			/>
			<Stack>
				<FieldPair>
					<NumberField
						form={form}
						name="size"
						label="Party size"
						min={1}
						max={LIMITS.partySize}
						onEdit={form.setSize}
					/>
					<NumberField
						form={form}
						name="quotedMin"
						label="Quote (min)"
						min={0}
						max={LIMITS.quoteMin}
						step={QUOTE_STEP}
						onEdit={form.keepQuote}
					/>
				</FieldPair>
				<Pills
					fill
					label="Quick sizes"
					options={isPhone ? QUICK_SIZES_ON_PHONE : QUICK_SIZES}
					value={size}
					onChange={form.setSize}
				/>
			</Stack>
			<PhoneField
				form={form}
				name="phone"
				label="Phone"
				country={country}
				placeholder="Optional, for texts"
				warning={twin && `${twin.name} is already on the list with this number.`}
			/>
			<TextField
				form={form}
				name="notes"
				label="Notes"
				placeholder="High chair, patio, birthday…"
				autoCorrect
			/>
		</>
	);
}

export default memo(PartyFields);
