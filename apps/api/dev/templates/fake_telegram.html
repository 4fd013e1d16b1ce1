<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fake Telegram</title>
  </head>
  <body style="font-family: sans-serif; max-width: 32rem; margin: 1rem auto">
    <h1>Fake Telegram</h1>
    <main style="white-space: pre-wrap"></main>
    <form data-secret="{{ secret }}">
      <input name="text" aria-label="Message" autocomplete="off" required>
      <button type="submit">Send</button>
    </form>
    <script>
      const form = document.querySelector("form");
      form.addEventListener("submit", async event => {
        event.preventDefault();
        const text = form.elements.text.value;
        const from = { language_code: navigator.language };
        const response = await fetch("/assistant/webhook", {
          method: "POST",
          headers: {
            "Content-Type": "application/json",
            "X-Telegram-Bot-Api-Secret-Token": form.dataset.secret,
          },
          body: JSON.stringify({
            update_id: Date.now(),
            message: { chat: { id: 1 }, from, text },
          }),
        });
        const reply = await response.json();
        document.querySelector("main").append(`> ${text}\n${reply.text}\n\n`);
        form.reset();
      });
    </script>
  </body>
</html>
