<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Battigia</title>
    <link rel="icon" href="/favicon.png" />
    <script type="module" src="/main.jsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
