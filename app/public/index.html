<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f7f4ed" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0d0e1f" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <title>%WEB_TITLE%</title>
    <script src="/head-start.js" defer></script>
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: BricolageGrotesque-Bold;
        src: url(/fonts/BricolageGrotesque-Bold.woff2);
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f7f4ed;
      }
      #root {
        display: flex;
      }
      #opening {
        flex: 1;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        background: #1d2266;
        color: #c5caff;
        font: 16px system-ui;
      }
      #opening b {
        color: #ffc61a;
        font-size: 44px;
        letter-spacing: -1px;
      }
      @media (prefers-reduced-motion: no-preference) {
        #opening svg {
          animation: dye 0.9s infinite alternate;
        }
      }
      @keyframes dye {
        to {
          opacity: 0.35;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0e1f;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Faaji needs JavaScript. Turn it on, or turn off your browser’s extreme data saving.</noscript>
    <div id="root">
      <!-- Shown while the app downloads. It asks for no font or image, which would slow that down. -->
      <div id="opening" role="status">
        <svg aria-hidden="true" width="183" viewBox="-1 -1 122 42" fill="none" stroke="currentColor">
          <path
            d="M0 0h120v40H0zM40 0v40M80 0v40M20 5l15 15-15 15L5 20zM20 11l9 9-9 9-9-9zM20 16l4 4-4 4-4-4z"
          />
          <circle cx="60" cy="20" r="3" />
          <circle cx="60" cy="20" r="8" />
          <circle cx="60" cy="20" r="14" />
          <path d="M87 7l13 6 13-6M87 14l13 6 13-6M87 21l13 6 13-6M87 28l13 6 13-6" />
        </svg>
        <b>Faaji</b>
        Opening your wallet…
      </div>
    </div>
  </body>
</html>
