<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dev desk · Battigia</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/theme.css" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/panels.css" />
    <script type="importmap">
      { "imports": { "lit-html": "/lit-html/lit-html.js", "lit-html/": "/lit-html/" } }
    </script>
    <script type="module" src="/main.js"></script>
  </head>
  <body></body>
</html>
