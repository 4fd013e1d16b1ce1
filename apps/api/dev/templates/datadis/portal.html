<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fake Datadis</title>
  </head>
  <body>
    <h1>Fake Datadis</h1>
    {% if form.is_valid %}
    <p role="status">Authorization saved.</p>
    {% endif %}
    <form method="post">
      {{ form.as_p }}
      <button type="submit">Authorize the operator</button>
    </form>
  </body>
</html>
