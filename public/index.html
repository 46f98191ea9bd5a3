<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="mobile-web-app-capable" content="yes" />
		<link rel="apple-touch-icon" href="/guest/icon.png" />
		<title>%WEB_TITLE%</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
				overscroll-behavior: none;
				background: #0c0f17;
				touch-action: manipulation;
			}
			#root {
				display: flex;
			}
			* {
				scrollbar-width: thin;
				scrollbar-color: #94a3b859 transparent;
			}
		</style>
	</head>
	<body>
		<noscript>Porchlight needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
