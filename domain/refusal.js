/** A "no" from a rule. Its message is fit to show to the person who asked. */
export class Refusal extends Error {
	constructor(code, message, field) {
		super(message);
		this.name = "Refusal";
		this.code = code;
		this.field = field;
	}

	toJSON() {
		return { code: this.code, message: this.message, field: this.field };
	}
}

/** Returns the cleaned input, or refuses with the first thing that is wrong with it. */
export function parseInput(schema, input) {
	const { success, data, error } = schema.safeParse(input);
	if (success) return data;
	const [{ message, path }] = error.issues;
	const field = path.findLast((step) => typeof step === "string");
	throw new Refusal("bad_input", message, field);
}
