<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Wine Events</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html, body, #root { height: 100%; margin: 0; }
      html { color-scheme: light dark; }
      body { overflow: hidden; background: light-dark(#faf6ef, #171114); }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <noscript>Wine Events necesita JavaScript. Wine Events needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
