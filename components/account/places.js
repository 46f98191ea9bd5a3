import { ascending } from "@porchlight/domain/lists.js";
import { COUNTRIES } from "@porchlight/domain/phone.js";
import { getCalendars, getLocales } from "expo-localization";
import { countries } from "i18n-iso-countries/langs/en.json";
import moment from "moment-timezone";

export const COUNTRY_OPTIONS = COUNTRIES.filter((code) => countries[code])
	.map((code) => ({ value: code, label: [countries[code]].flat()[0], detail: code }))
	.sort(ascending((option) => option.label));

/** Every place's time zone, those of the country first. */
export function timeZoneOptions(country) {
	const zonesOf = (code) => moment.tz.zonesForCountry(code) ?? [];
	const zones = new Set([
		...zonesOf(country),
		...moment.tz.countries().flatMap(zonesOf).sort(),
		"UTC",
	]);
	return [...zones].map((value) => ({ value, label: value.replaceAll("_", " ") }));
}

/** A device's language often names another country than it stands in, so its time zone counts first. */
export function devicePlace() {
	const timeZone = getCalendars()[0].timeZone ?? "UTC";
	const { regionCode } = getLocales()[0];
	const inZone = moment.tz.zone(timeZone)?.countries() ?? [];
	const candidates = inZone.includes(regionCode) ? [regionCode] : [...inZone, regionCode];
	return { timeZone, country: candidates.find((code) => COUNTRIES.includes(code)) ?? "US" };
}
