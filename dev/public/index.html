<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Platemark</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone: a field draws its own focus border, and scroll bars take no room. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* Focusing an input must not scroll a sheet that is still sliding in. */
      [role='dialog'] > * {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
