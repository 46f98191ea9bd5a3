import { keepFresh, post, refresh } from "./live.js";

const byId = (id) => document.getElementById(id);
const [details, verify, size] = ["details", "verify", "size"].map(byId);
// One for every try, so that trying again after a lost answer finds the place that was given.
const partyId = [...crypto.getRandomValues(new Uint8Array(32))]
	.map((byte) => (byte % 16).toString(16))
	.join("");

function showWait() {
	byId("quote").textContent = JSON.parse(byId("wait").dataset.waits)[size.selectedIndex];
}

function showStep(form, fieldId) {
	for (const step of [details, verify]) step.hidden = step !== form;
	byId(fieldId).focus();
}

function showError(form, error) {
	for (const line of form.querySelectorAll(".error")) line.textContent = "";
	for (const input of form.querySelectorAll("input"))
		input.ariaInvalid = input.name === error?.field;
	if (!error) return;
	const besideField = form.querySelector(`#${error.field}-error`);
	(besideField ?? form.querySelector("[data-general]")).textContent = error.message;
	if (besideField) byId(error.field).focus();
	else refresh();
}

/** Sends all that has been typed so far, and shows any refusal in the step that is open. */
async function send(url) {
	const form = details.hidden ? verify : details;
	if (form.ariaBusy === "true") return undefined;
	form.ariaBusy = true;
	const typed = Object.fromEntries([...new FormData(details), ...new FormData(verify)]);
	const answer = await post(url, { ...typed, id: partyId, size: Number(typed.size) });
	form.ariaBusy = false;
	showError(form, answer.error);
	return answer.error ? undefined : answer;
}

async function sendCode(event) {
	event.preventDefault();
	const answer = await send(details.action);
	if (!answer) return;
	byId("sent").textContent = `We sent ${details.hidden ? "a new" : "a"} code to ${answer.sentTo}.`;
	verify.reset();
	showError(verify);
	showStep(verify, "code");
}

async function join(event) {
	event.preventDefault();
	const answer = await send(verify.action);
	if (answer) location.assign(new URL(answer.link).pathname);
}

for (const button of document.querySelectorAll("[data-step]")) {
	button.addEventListener("click", () => {
		const option = size.options[size.selectedIndex + Number(button.dataset.step)];
		if (option) option.selected = true;
		showWait();
	});
}
size.addEventListener("change", showWait);
document.addEventListener("refreshed", showWait);
details.addEventListener("submit", sendCode);
verify.addEventListener("submit", join);
byId("resend").addEventListener("click", sendCode);
byId("change").addEventListener("click", () => showStep(details, "phone"));
keepFresh(10_000);
