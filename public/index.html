<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F6F8FC" />
    <title>Ladewell</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icons/192.png" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f6f8fc, #0f1420);
        -webkit-tap-highlight-color: transparent;
      }
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The browser's own picker button lies unseen over the field's icon. */
      ::-webkit-calendar-picker-indicator {
        position: absolute;
        inset: 0 auto 0 0;
        width: 40px;
        height: 100%;
        margin: 0;
        padding: 0;
        opacity: 0;
        cursor: pointer;
      }
      /* Makes the browser follow each ListCell's `reading-order`. */
      div:has(> [data-list-cell]) {
        reading-flow: source-order;
      }
      /* With no specificity, so that a control which draws its own ring overrides it. */
      :where(:focus-visible) {
        outline: 2px solid light-dark(#2563eb, #60a5fa);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Ladewell needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
