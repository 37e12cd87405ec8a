<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <title>EvFuel</title>
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
