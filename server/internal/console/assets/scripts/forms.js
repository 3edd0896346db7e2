/** Shows the dialog for a button with data-confirm, and submits the button's form if the user agrees. */
function requestConfirmation(button) {
  const dialog = document.getElementById('confirmation');
  dialog.querySelector('h2').textContent = button.dataset.confirm;
  dialog.querySelector('p').textContent = button.dataset.confirmDetail;
  dialog.querySelector('[value=confirm]').textContent = button.dataset.confirmLabel;
  dialog.returnValue = '';
  dialog.onclose = () => {
    if (dialog.returnValue === 'confirm') button.form.requestSubmit(button);
  };
  dialog.showModal();
}

/** Marks a form as busy while its request runs, and ignores a second submission. */
function handleSubmit(event) {
  const form = event.target;
  if (form.method !== 'post' || event.submitter?.hasAttribute('data-download')) return;
  if (form.ariaBusy === 'true') event.preventDefault();
  form.ariaBusy = 'true';
  for (const note of form.querySelectorAll('[data-busy-note]')) note.hidden = false;
}

function clearBusyState() {
  for (const form of document.forms) form.ariaBusy = null;
  for (const note of document.querySelectorAll('[data-busy-note]')) note.hidden = true;
}

function showChosenFiles({ target: input }) {
  const { files } = input;
  if (files.length === 0) return;
  const { maxMegabytes } = input.dataset;
  const totalBytes = [...files].reduce((sum, file) => sum + file.size, 0);
  const isTooLarge = totalBytes > maxMegabytes * 2 ** 20;
  input.setCustomValidity(isTooLarge ? `Upload at most ${maxMegabytes} MB at a time.` : '');
  input.reportValidity();
  input.parentElement.querySelector('strong').textContent =
    files.length === 1 ? files[0].name : `${files.length} files chosen`;
}

/** Repeats a date in words, because a browser set to US English shows 11 January as 01/11. */
function showDateInWords(input) {
  const options = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' };
  input.parentElement.dataset.date = input.valueAsDate?.toLocaleDateString('en-AU', options) ?? '';
}

async function copySecret({ currentTarget: button }) {
  const secret = document.getElementById(button.dataset.copy);
  getSelection().selectAllChildren(secret);
  await navigator.clipboard.writeText(secret.textContent);
  button.textContent = 'Copied';
}

function addListeners(selector, eventType, listener) {
  for (const element of document.querySelectorAll(selector)) {
    element.addEventListener(eventType, listener);
  }
}

addListeners('[data-confirm]', 'click', (event) => {
  event.preventDefault();
  requestConfirmation(event.currentTarget);
});
addListeners('[data-auto-submit]', 'change', (event) => event.target.form.requestSubmit());
addListeners('.drop-zone input', 'change', showChosenFiles);
addListeners('[data-copy]', 'click', copySecret);
addListeners('form', 'submit', handleSubmit);
addListeners('[type=date]', 'input', (event) => showDateInWords(event.target));
document.querySelectorAll('[type=date]').forEach(showDateInWords);
// The back button restores a page as it was left, busy state included.
window.addEventListener('pageshow', clearBusyState);
document.querySelector('[aria-invalid=true]')?.focus();
