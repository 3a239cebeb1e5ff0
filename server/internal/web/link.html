<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{.Title}} · Kindose</title>
    <link rel="stylesheet" href="link.css" />
  </head>
  <body>
    <main>
      <p class="brand">Kindose</p>
      <h1>{{.Title}}</h1>
      <p>{{.Text}}</p>
      <a href="{{.AppLink}}">Open Kindose</a>
      <p class="hint">
        Nothing happens? Install Kindose on your phone, then type in the code from the mail.
      </p>
    </main>
  </body>
</html>
