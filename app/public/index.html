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
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0e1f;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Faaji needs JavaScript. Turn it on, or turn off your browser’s extreme data saving.</noscript>
    <div id="root"></div>
  </body>
</html>
