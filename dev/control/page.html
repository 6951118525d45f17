<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fairbell controls</title>
  <style>
    :root {
      color-scheme: light dark;
      font:
        16px/1.4 system-ui,
        sans-serif;
    }
    main {
      max-width: 40rem;
      margin: 2rem auto;
      padding: 0 1.5rem;
    }
    h1,
    h2 {
      font-weight: 400;
    }
    h2 {
      font-size: 0.9rem;
      margin: 1.5rem 0 0.4rem;
    }
    button,
    input,
    select {
      font: inherit;
      padding: 0.5rem 0.8rem;
      margin: 0 0.4rem 0.4rem 0;
    }
    button::first-letter {
      text-transform: uppercase;
    }
    button[aria-pressed='true'] {
      background: CanvasText;
      color: Canvas;
    }
    input {
      width: 4rem;
    }
  </style>
  <main>
    <h1>Fairbell controls</h1>
    <p>These change the sample weather and the sample store. <a href="/">Open the app</a></p>
    <div id="actions"></div>
    <h2>Set hours</h2>
    <form>
      <select name="field" aria-label="Value to set">
        <option value="tempF">Temperature, °F</option>
        <option value="windMph">Wind, mph</option>
        <option value="precipPct">Precipitation, %</option>
        <option value="humidityPct">Humidity, %</option>
        <option value="skyPct">Sky cover, %</option>
        <option value="visibilityMi">Visibility, mi</option>
      </select>
      <label>to <input name="value" type="number" step="any" value="30" required /></label>
      <label>in <input name="inHours" type="number" min="0" max="170" value="3" required /></label>
      <label>for <input name="count" type="number" min="1" max="170" value="2" required /> h</label>
      <button>Set hours</button>
    </form>
    <h2>Pushes sent</h2>
    <ol id="pushes" reversed></ol>
  </main>
  <script type="module">
    const element = (tag, properties) => Object.assign(document.createElement(tag), properties);
    let shown = '';

    async function show() {
      const text = await (await fetch('/control/state')).text();
      if (text === shown) return;
      shown = text;
      const { actions, pushes } = JSON.parse(text);
      const button = ({ label, current }) =>
        element('button', {
          textContent: label,
          ariaPressed: current,
          onclick: () => post('actions', { label }),
        });
      document
        .querySelector('#actions')
        .replaceChildren(
          ...Object.entries(actions).flatMap(([heading, group]) => [
            element('h2', { textContent: heading }),
            ...group.map(button),
          ]),
        );
      document
        .querySelector('#pushes')
        .replaceChildren(
          ...pushes.map(({ title, body }) => element('li', { textContent: `${title}. ${body}` })),
        );
    }

    async function post(path, body) {
      const headers = { 'Content-Type': 'application/json' };
      await fetch(`/control/${path}`, { method: 'POST', headers, body: JSON.stringify(body) });
      await show();
    }

    document.querySelector('form').onsubmit = (event) => {
      event.preventDefault();
      post('hours', Object.fromEntries(new FormData(event.target)));
    };
    show();
    setInterval(show, 1000);
  </script>
</html>
