<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Rinde</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }

      #root {
        display: flex;
        height: 100dvh;
      }

      /* Shown while Metro builds the first bundles. */
      #root:empty::before {
        content: "Abriendo Rinde…";
        margin: auto;
        font: 18px sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
