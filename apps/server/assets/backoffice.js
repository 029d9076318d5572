// Every page works without this file. It adds one-key decisions and "select all".

// After a decision the keys must rest this long, so that a held or doubled one cannot decide the next post unseen.
const REST_MS = 600;
let restUntil = document.querySelector('.after-decision') ? performance.now() + REST_MS : 0;

document.addEventListener('keydown', (event) => {
  const isTyping = event.target.matches('textarea, select, input:not([type=checkbox])');
  if (isTyping || event.ctrlKey || event.metaKey || event.altKey) return;
  if (event.repeat || event.timeStamp < restUntil) restUntil = performance.now() + REST_MS;
  else document.querySelector(`[aria-keyshortcuts="${CSS.escape(event.key.toUpperCase())}"]`)?.click();
});

document.querySelector('[data-select-all]')?.addEventListener('change', ({ target }) => {
  const boxes = target.form.querySelectorAll(target.checked ? '[data-clean]' : '[name=post]');
  for (const box of boxes) box.checked = target.checked;
});
