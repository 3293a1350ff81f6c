<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Your favourite’s colour, your mascot and your dates." />
    <title>Idol Fan</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      @import '@fontsource/fredoka/400.css';
      @import '@fontsource/fredoka/600.css';

      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #5b3fd6;
        color: #fff;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        font:
          1rem/1.6 Fredoka,
          system-ui,
          sans-serif;
        text-align: center;
      }
      #splash b {
        font-size: 2rem;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <noscript>Idol Fan needs JavaScript.</noscript>
    <div id="root">
      <!-- Seen while the code loads. It also readies both weights of the font for Home. -->
      <p id="splash"><b>Idol Fan</b><br />Lighting the penlights…</p>
    </div>
    <script type="module" src="../index.web.js"></script>
  </body>
</html>
