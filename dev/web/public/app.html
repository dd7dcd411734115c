<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cuspid</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
    <script defer src="/app.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bars" aria-hidden="true">
      <div class="clock"></div>
      <div class="indicators"></div>
      <div class="home-indicator"></div>
      <svg width="0" height="0">
        <clipPath id="clock">
          <text x="0" y="15" font-family="Roboto" font-size="15" font-weight="500">9:41</text>
        </clipPath>
        <clipPath id="indicators">
          <text x="0" y="16" font-family="MaterialDesignIcons" font-size="17">&#xf04a2;&#xf05a9;&#xf0079;</text>
        </clipPath>
      </svg>
    </div>
  </body>
</html>
