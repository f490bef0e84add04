<!doctype html>
<html lang="{{language}}" style="{{theme}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{text.title}}{{#sellerName}} · {{sellerName}}{{/sellerName}}</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/assets/base.css" />
    <link rel="stylesheet" href="/assets/{{name}}.css" />
  </head>
  <body>
    {{> page}}
  </body>
</html>
