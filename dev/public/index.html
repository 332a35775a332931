<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Fish Ledger</title>
  </head>
  <body>
    <main id="root"></main>
    <aside id="dev-controls" aria-label="Dev controls"></aside>
  </body>
</html>
