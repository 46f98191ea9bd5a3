import { keepFresh, post, refresh } from "./live.js";

// On the document, because a refresh replaces the buttons.
document.addEventListener("click", async ({ target }) => {
	const button = target.closest("button");
	if (!button) return;
	button.closest("dialog")?.close();
	if (button.dataset.open) document.getElementById(button.dataset.open).showModal();
	if (!button.dataset.post) return;
	button.disabled = true;
	const { error } = await post(button.dataset.post);
	document.getElementById("problem").textContent = error?.message ?? "";
	await refresh();
	button.disabled = false;
});

keepFresh(4000);
