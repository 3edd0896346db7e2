/** Focuses the field or clicks the control whose data-shortcut lists the pressed key. */
function handleShortcut(event) {
  const isTyping = event.target.matches('input, textarea, select');
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  // A held key must not decide the claims that open after this one.
  if (isTyping || hasModifier || event.repeat || document.querySelector('dialog[open]')) return;

  const control = [...document.querySelectorAll('[data-shortcut]')].find((element) =>
    element.dataset.shortcut.split(' ').includes(event.key.toLowerCase()),
  );
  if (!control) return;
  event.preventDefault();
  if (control.matches('input, textarea')) control.focus();
  else control.click();
}

/** In a reason field, Enter presses the button that data-enter-button names and Escape leaves. */
function handleReasonKey(event) {
  const field = event.target;
  if (event.key === 'Escape') field.blur();
  if (event.key === 'Enter' && !event.shiftKey && !event.isComposing && !event.repeat) {
    event.preventDefault();
    document.getElementById(field.dataset.enterButton).click();
  }
}

document.addEventListener('keydown', handleShortcut);
document.querySelector('[data-enter-button]')?.addEventListener('keydown', handleReasonKey);
document.querySelector('.queue-item[aria-current]')?.scrollIntoView({ block: 'nearest' });
