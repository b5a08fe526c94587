<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fleet Driving</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/system.css" />
  </head>
  <body>
    <div id="app"></div>
    <script type="module" src="./preview.tsx"></script>
  </body>
</html>
