import { z } from "zod/v3";
import { LIMITS } from "./limits.js";
import { readPhone } from "./phone.js";
import { characterCount, foldCase, tidyLine, tidyText } from "./text.js";
import { toIso } from "./time.js";

// The kinds of field that inputs are made of. Each takes the words that its errors use.

const saying = (message) => ({ errorMap: () => ({ message }) });

const boundedText = (tidy, what, max) =>
	z
		.string(saying(`Enter ${what}.`))
		.transform(tidy)
		.refine((text) => characterCount(text) <= max, `Keep ${what} to ${max} characters.`);

export const optionalText = (what, max) => boundedText(tidyText, what, max);
export const requiredText = (what, max) =>
	optionalText(what, max).refine(Boolean, `Enter ${what}.`);

export const requiredLine = (what, max = LIMITS.nameLength) =>
	boundedText(tidyLine, what, max).refine(Boolean, `Enter ${what}.`);

export const wholeNumber = (what, min, max) =>
	z
		.number(saying(`${what} must be a whole number from ${min} to ${max}.`))
		.int()
		.min(min)
		.max(max);

export const number = (what, min, max) =>
	z
		.number(saying(`${what} must be a number from ${min} to ${max}.`))
		.min(min)
		.max(max);

export const flag = z.boolean(saying("This must be true or false."));
export const oneOf = (values) => z.enum(values, saying(`Choose one of: ${values.join(", ")}.`));

/** One of a long list of names, in whatever case it was typed. */
export function nameFrom(names, message) {
	const spelling = new Map(names.map((name) => [foldCase(name), name]));
	return z
		.string(saying(message))
		.transform((typed) => spelling.get(foldCase(typed).replaceAll(" ", "_")))
		.refine(Boolean, message);
}

export const id = z
	.string(saying("An id is up to 36 letters, digits and dashes."))
	.regex(/^[\w-]{1,36}$/);

export const listOf = (item, max) =>
	z.array(item, saying(`This must be a list of ${max} at most.`)).max(max);

export const time = z
	.string(saying("A time looks like 2027-01-08T19:30:00Z."))
	.datetime({ offset: true })
	.regex(/^2/)
	.pipe(z.coerce.date())
	.transform(toIso);

/** Only a rule knows the restaurant's country, so actions carry the number as it was typed. */
export const typedPhone = z.string(saying("Enter a phone number.")).max(60);

export const phoneIn = (country) =>
	typedPhone.superRefine((text, issues) => {
		const { problem } = readPhone(text, country);
		if (problem) issues.addIssue({ code: "custom", message: problem });
	});

const EMAIL_HINT = saying("Enter an email address, like name@example.com.");
export const email = z
	.string(EMAIL_HINT)
	.max(254)
	.transform(foldCase)
	.pipe(z.string(EMAIL_HINT).max(254).email());

const CODE_HINT = "Enter the six digits of your code.";
export const sixDigitCode = z
	.string(saying(CODE_HINT))
	.transform((typed) => foldCase(typed).replace(/[\s.-]/g, ""))
	.refine((code) => /^\d{6}$/.test(code), CODE_HINT);

export const record = (fields) => z.object(fields, saying("This must be a JSON object."));
