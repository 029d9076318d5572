export const mail = {
  reset: {
    subject: 'Neues Passwort wählen',
    body: `Öffnen Sie diesen Link innerhalb einer Stunde, um ein neues Passwort für Ihr Konto bei {{site}} zu wählen:

{{link}}

Falls Sie nicht darum gebeten haben, ignorieren Sie diese Nachricht. Ihr Passwort bleibt, wie es ist.`,
  },
};
