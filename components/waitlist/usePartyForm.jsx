import { partyForm } from "@porchlight/domain/inputs.js";
import { changedFields, pick } from "@porchlight/domain/lists.js";
import { placeInLine } from "@porchlight/domain/parties.js";
import { formatPhone, requirePhone } from "@porchlight/domain/phone.js";
import { quoteFor, USUAL_PARTY_SIZE } from "@porchlight/domain/quote.js";
import { useCallback, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useCheckedForm } from "../../hooks/useCheckedForm.js";
import { useProfile, useSync } from "../../hooks/useRestaurant.js";
import { newId } from "../../services/ids.js";
import { closeSheet, openSheet } from "../../stores/useSheetStore.js";
import { showToast } from "../../stores/useToastStore.js";
import UpgradeSheet from "../settings/UpgradeSheet.jsx";

/** The form that edits `party` or, with none, adds one. */
export function usePartyForm(party, onAdded) {
	const sync = useSync();
	const { country } = useProfile();
	const [id] = useState(newId);
	const [quoteFollowsSize, setQuoteFollowsSize] = useState(!party);
	const quote = (size) => quoteFor(sync.view(), size, sync.now());

	function add(values) {
		try {
			sync.dispatch("addParty", { id, ...values });
		} catch (error) {
			if (error.code !== "monthly_limit") throw error;
			sync.setAside("addParty", { id, ...values }, error);
			return openSheet(<UpgradeSheet />);
		}
		showToast({
			title: `${values.name} added`,
			body: `Number ${placeInLine(sync.view(), id)} in line · quoted ${values.quotedMin} min`,
		});
		onAdded?.();
		return closeSheet();
	}

	function edit(values) {
		const edits = changedFields(party, { ...values, phone: requirePhone(values.phone, country) });
		sync.dispatch("editParty", { partyId: party.id, ...edits });
		closeSheet();
	}

	const [defaultValues] = useState(() =>
		party
			? {
					...pick(party, ["name", "size", "quotedMin", "notes"]),
					phone: party.phone ? formatPhone(party.phone, country) : "",
				}
			: {
					name: "",
					size: USUAL_PARTY_SIZE,
					quotedMin: quote(USUAL_PARTY_SIZE),
					notes: "",
					phone: "",
				},
	);
	const form = useCheckedForm(partyForm(country), { defaultValues }, party ? edit : add);

	const setSize = useLatestCallback((size) => {
		form.setValue("size", size, { shouldValidate: true, shouldDirty: true });
		if (quoteFollowsSize) form.setValue("quotedMin", quote(size));
	});

	const keepQuote = useCallback(() => setQuoteFollowsSize(false), []);

	return { ...form, setSize, keepQuote };
}
