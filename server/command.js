import { existsSync } from "node:fs";

/** Something that the operator has to put right. It needs a sentence, not a stack trace. */
export class SetupError extends Error {}

export function loadEnvironment() {
	if (existsSync(".env")) process.loadEnvFile();
	return process.env;
}

export async function runCommand(main) {
	try {
		await main(loadEnvironment());
	} catch (error) {
		console.error(error instanceof SetupError ? error.message : error);
		process.exit(1);
	}
}

export function stopOnSignal(stop) {
	let stopping;
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
	}
}
