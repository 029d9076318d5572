// Every page works without this file. It keeps a double tap from sending a form twice.

// A page can outlast its form, as when the answer opens the app or never comes.
const RESEND_AFTER_MS = 3000;
let sentAt = -Infinity;

document.addEventListener('submit', (event) => {
  if (event.timeStamp - sentAt < RESEND_AFTER_MS) event.preventDefault();
  else sentAt = event.timeStamp;
});

addEventListener('pageshow', ({ persisted }) => {
  if (persisted) sentAt = -Infinity;
});
