<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Plumlet</title>
    <link rel="manifest" href="/plumlet.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Plumlet needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));
    </script>
  </body>
</html>
