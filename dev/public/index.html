<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Fish Ledger</title>
  </head>
  <body>
    <div id="root"></div>
    <aside id="dev-controls" aria-label="Dev controls"></aside>
  </body>
</html>
