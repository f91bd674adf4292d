<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Bass Scale Trainer</title>
    <link rel="icon" href="icon.svg" />
  </head>
  <body>
    <main id="root"></main>
    <img id="splash" src="icon.svg" alt="" />
    <script type="module" src="./main.ts"></script>
  </body>
</html>
