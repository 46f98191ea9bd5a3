:root {
	color-scheme: dark;
	--page: #0c0f17;
	--card: #151923;
	--raised: #1e2433;
	--text: #f8fafc;
	--muted: #94a3b8;
	--hairline: #94a3b81f;
	--outline: #94a3b866;
	--accent: #f59e0b;
	--on-accent: #1a1203;
	--good: #4ade80;
	--bad: #f87171;
}

@media (prefers-color-scheme: light) {
	:root {
		color-scheme: light;
		--page: #f6f4ef;
		--card: #fff;
		--raised: #efece4;
		--text: #151923;
		--muted: #505c70;
		--hairline: #3341551f;
		--outline: #33415566;
		--accent: #964a06;
		--good: #146c36;
		--bad: #b91c1c;
	}
}

* {
	box-sizing: border-box;
	margin: 0;
}

[hidden],
.error:empty,
#why-not:not([hidden]) ~ form {
	display: none !important;
}

html {
	background: radial-gradient(26rem 15rem at 50% 3rem, #f59e0b26, transparent) no-repeat var(--page);
}

body {
	max-width: 28rem;
	margin: 0 auto;
	padding: 1.5rem 1rem;
	color: var(--text);
	font:
		1.0625rem/1.45 system-ui,
		sans-serif;
	overflow-wrap: anywhere;
}

header,
footer,
.centered {
	text-align: center;
}

h1 {
	margin-bottom: 1.25rem;
	font:
		600 1.875rem/1.2 ui-serif,
		Georgia,
		serif;
}

h2 {
	font-size: 1.25rem;
}

a {
	padding: 0.75rem;
	color: var(--accent);
	font-weight: 600;
}

main,
.card,
.stack {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	gap: 1rem;
}

footer {
	margin-top: 1.5rem;
}

footer,
.muted,
.as-of {
	color: var(--muted);
}

footer,
.small,
.as-of {
	font-size: 0.8125rem;
}

.card {
	padding: 1.25rem;
	border: 1px solid var(--hairline);
	border-radius: 1.5rem;
	background: var(--card);
}

.figure {
	display: block;
	color: var(--accent);
	font-size: 3.5rem;
	font-weight: 700;
	line-height: 1.15;
	font-variant-numeric: tabular-nums;
}

.ready {
	color: var(--good);
	font-size: 2.25rem;
}

.chip {
	justify-self: center;
	padding: 0.3rem 0.85rem;
	border-radius: 1.125rem;
	background: var(--raised);
	font-size: 0.9375rem;
	font-weight: 600;
}

.chip.good {
	background: #4ade8026;
	color: var(--good);
}

.as-of,
.when-offline {
	display: none;
}

.as-of.quiet,
.offline .as-of,
.offline .when-offline {
	display: revert;
}

.when-offline {
	color: var(--accent);
	font-weight: 600;
}

label {
	font-size: 0.9375rem;
	font-weight: 600;
}

.field {
	display: grid;
	gap: 0.4rem;
}

input,
select,
button {
	width: 100%;
	min-height: 3.25rem;
	padding: 0 1rem;
	border: 1px solid var(--hairline);
	border-radius: 0.875rem;
	background: var(--raised);
	color: inherit;
	font: inherit;
}

input {
	border-color: var(--outline);
}

input[aria-invalid="true"] {
	border-color: var(--bad);
}

:focus-visible {
	outline: 2px solid var(--accent);
	outline-offset: 1px;
}

button {
	padding: 0 0.5rem;
	font-weight: 600;
	cursor: pointer;
	touch-action: manipulation;
	-webkit-tap-highlight-color: transparent;
}

button:active,
button:disabled,
[aria-busy="true"] button {
	opacity: 0.6;
}

.main {
	border: 0;
	background: linear-gradient(135deg, #f59e0b, #d97706) #f59e0b;
	color: var(--on-accent);
}

.danger,
.error {
	color: var(--bad);
}

.error {
	font-size: 0.9375rem;
}

.code {
	font-size: 1.5rem;
	letter-spacing: 0.3em;
	text-align: center;
}

.pair {
	display: flex;
	gap: 0.5rem;
	font-size: 0.9375rem;
}

.size {
	display: flex;
	align-items: center;
	gap: 0.25rem;
	padding-top: 1rem;
	border-top: 1px solid var(--hairline);
}

.size label {
	flex: 1;
	text-align: left;
}

.size select {
	width: 3.25rem;
	padding: 0;
	border: 0;
	appearance: none;
	background: var(--card);
	color: var(--accent);
	font-size: 1.75rem;
	font-weight: 700;
	text-align: center;
	text-align-last: center;
}

.round {
	width: 3.25rem;
	border-radius: 50%;
	font-size: 1.5rem;
	font-weight: 400;
}

dialog {
	width: 24rem;
	margin: auto;
	padding: 0;
	border: 0;
	background: none;
	color: inherit;
}

dialog::backdrop {
	background: #000a;
}

.qr svg {
	display: block;
	border-radius: 1rem;
}
