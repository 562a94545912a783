<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Plantroom</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/device.css" />
    <link rel="stylesheet" href="/shell.css" />
    <script defer src="/preview.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
