import * as input from "@porchlight/domain/inputs.js";
import { readPhone } from "@porchlight/domain/phone.js";
import { parseInput } from "@porchlight/domain/refusal.js";
import { intentOf } from "@porchlight/domain/replies.js";
import { countSegments, isGsm } from "@porchlight/domain/sms.js";
import { DEFAULT_TEMPLATES } from "@porchlight/domain/templates.js";
import { PROFILE, SAM_PHONE } from "../support/staff.js";

test.each([
	"(202) 555-0143",
	"202.555.0143",
	"1 202 555 0143",
	"+1 202 555 0143",
	"tel:+12025550143",
	"\u202a+1 (202) 555\u20110143\u202c",
	"２０２５５５０１４３",
	"(+1) 202\u00a0555 0143",
])("%s is one number in a US restaurant", (typed) => {
	expect(readPhone(typed, "US")).toEqual({ phone: SAM_PHONE });
});

test("a foreign number stays foreign, and a local one follows the restaurant's country", () => {
	expect(readPhone("+44 20 7946 0958", "US").phone).toBe("+442079460958");
	expect(readPhone("020 7946 0958", "GB").phone).toBe("+442079460958");
});

test.each([
	["555-0143", "area code"],
	["202 555 0143 ext 12", "extension"],
	["+1 555 123 4567", "No phone has"],
	["202-555-0143 or 202-555-0144", "doesn't look like"],
])("%s is refused with the reason", (typed, reason) => {
	expect(readPhone(typed, "US").problem).toContain(reason);
});

test.each([
	["Y", "confirm"],
	["👍 on  MY way!!", "confirm"],
	["yes ❤️", "confirm"],
	["N.", "cancel"],
	["stop all", "optOut"],
	["Opt out", "optOut"],
	["UNSTOP", "optIn"],
	["yes but we are 5 now", undefined],
	["don't cancel", undefined],
	["bus stop", undefined],
	["👍", undefined],
])("the reply %s", (body, intent) => {
	expect(intentOf(body)).toBe(intent);
});

test("names are tidied, and their limit counts an emoji once", () => {
	const name = (typed) => parseInput(input.named, { name: typed }).name;
	expect(name("  Jose\u0301 \n Ruiz\u200b\0\ud83d")).toBe("José Ruiz");
	expect(name("🎉".repeat(80))).toHaveLength(160);
	expect(() => name("x".repeat(81))).toThrow("80 characters");
	expect(() => name(" \u200b ")).toThrow("Enter a name");
});

test("a time zone and a country are read in any case", () => {
	expect(
		parseInput(input.setup, { ...PROFILE, timeZone: " america/new york", country: "us" }),
	).toEqual(PROFILE);
});

test("the default templates pass their own rules, fit the GSM alphabet and never suggest CANCEL", () => {
	const both = Object.values(parseInput(input.templates, DEFAULT_TEMPLATES)).join();
	expect([isGsm(both), /cancel/i.test(both)]).toEqual([true, false]);
});

test.each([
	["{restaurant}: please stop by. {link}", "the word STOP"],
	["{restaurant}: {link} Reply CANCEL to leave, STOP to opt out.", "reply N instead"],
])("the first text %s is refused", (added, reason) => {
	expect(() => parseInput(input.templates, { ...DEFAULT_TEMPLATES, added })).toThrow(reason);
});

test("a template with an unknown placeholder is refused by that placeholder's name", () => {
	expect(() =>
		parseInput(input.templates, { ...DEFAULT_TEMPLATES, ready: "Hi { Name }, {tabel}" }),
	).toThrow("{tabel}");
});

test.each([
	["a", 160, 1],
	["a", 161, 2],
	["€", 81, 2],
	["李", 70, 1],
	["👍", 36, 2],
])("%s × %i is %i text(s)", (character, count, segments) => {
	expect(countSegments(character.repeat(count))).toBe(segments);
});
