// Every page works without this file. It adds one-key decisions and "select all".

document.addEventListener('keydown', (event) => {
  const isTyping = event.target.matches('textarea, select, input:not([type=checkbox])');
  // A held key must not decide the next post unseen.
  if (isTyping || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
  document.querySelector(`[aria-keyshortcuts="${CSS.escape(event.key.toUpperCase())}"]`)?.click();
});

document.querySelector('[data-select-all]')?.addEventListener('change', ({ target }) => {
  for (const box of target.form.querySelectorAll('[name=post]')) box.checked = target.checked;
});
