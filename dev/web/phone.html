<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Social Clock</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <script type="module" src="./phoneMain.tsx"></script>
  </head>
  <body></body>
</html>
