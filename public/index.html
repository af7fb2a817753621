<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="referrer" content="no-referrer" />
    <!-- react-native-web writes its styles inline. Picture placeholders are data URLs. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; style-src 'unsafe-inline'; img-src 'self' data:; media-src blob:; object-src 'none'; frame-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="Air fryer recipes, timers and a shopping list that work offline, with no account."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FBF6EE" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#17120E" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background-color: #fbf6ee;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app renders. */
      #root:empty {
        background: url('/icons/icon-192.png') center / 96px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #17120e;
        }
      }
    </style>
    <script src="/register-service-worker.js" async></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Air Fryer Recipe.</noscript>
    <div id="root"></div>
  </body>
</html>
