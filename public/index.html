<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFF5F9" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#17151D" />
    <title>Couples</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <style>
      /* The page colours of constants/theme.ts, for the moment before the app draws. */
      html {
        background: #fff5f9;
        /* Quick taps must not zoom. */
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #17151d;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/192.png') center / 96px no-repeat;
      }
      #splash-button {
        position: fixed;
        z-index: 1;
        left: 50%;
        translate: -50%;
        aspect-ratio: 1;
        display: grid;
        place-items: center;
        padding: 0;
        border: 0;
        border-radius: 50%;
      }
      #splash-button svg {
        width: 44%;
      }
      #splash-button[aria-hidden] {
        opacity: 0;
      }
      #splash-button ~ #root {
        background: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
