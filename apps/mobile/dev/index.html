<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fleet Driving preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/page.css" />
  </head>
  <body>
    <iframe class="phone" title="The app" src="./phone.html"></iframe>
    <!-- The page in the frame draws the panel, so that the two share the stand-ins. -->
    <aside id="panel" aria-label="Dev panel"></aside>
  </body>
</html>
