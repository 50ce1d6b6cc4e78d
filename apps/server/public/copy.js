/* global document, window */

/* Shows the Copy buttons. A page that is not served over https has no clipboard, and its text is selected by a tap. */

for (const button of window.isSecureContext ? document.querySelectorAll('button') : []) {
  const text = button.dataset.copy;
  if (text === undefined) continue;
  button.hidden = false;
  button.addEventListener('click', () => {
    void navigator.clipboard.writeText(text).then(() => (button.textContent = 'Copied'));
  });
}
