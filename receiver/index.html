<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Chalkbeam</title>
    <link rel="icon" href="./icon.svg" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body></body>
</html>
