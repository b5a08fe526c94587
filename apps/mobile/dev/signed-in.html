<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to the app</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script>
      opener.postMessage(location.href, location.origin);
    </script>
  </body>
</html>
