<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Live train status, a station alarm, PNR and seats. No ads, account or tracking."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#FAFAFD" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0F0F1E" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Seeti</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#fafafd, #0f0f1e);
      }
      #root {
        display: flex;
      }
      #mark {
        display: grid;
        gap: 16px;
        justify-items: center;
        margin: auto;
        font: 700 22px sans-serif;
        accent-color: #55c49a;
      }
      input {
        text-overflow: ellipsis;
      }
    </style>
  </head>
  <body>
    <noscript>Seeti needs JavaScript.</noscript>
    <div id="root">
      <!-- Shown until the app's script has arrived and replaces it. -->
      <div id="mark">
        <img src="/icon-192.png" alt="" width="96" height="96" fetchpriority="high" />
        Seeti
        <progress aria-label="Loading"></progress>
      </div>
    </div>
  </body>
</html>
