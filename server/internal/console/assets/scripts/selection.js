const currencyFormat = new Intl.NumberFormat('en-AU', { style: 'currency', currency: 'AUD' });

/** Keeps the select-all box, the total and the buttons of `form` in step with its ticked rows. */
function initializeSelection(form) {
  const selectAll = form.querySelector('[data-select-all]');
  const checkboxes = [...form.querySelectorAll('[data-cents]')];

  function updateSummary() {
    const selected = checkboxes.filter((checkbox) => checkbox.checked);
    const totalCents = selected.reduce((sum, checkbox) => sum + Number(checkbox.dataset.cents), 0);
    selectAll.checked = selected.length === checkboxes.length;
    selectAll.indeterminate = selected.length > 0 && !selectAll.checked;
    form.querySelector('[data-selected-count]').textContent = `${selected.length} selected`;
    form.querySelector('[data-selected-total]').textContent = currencyFormat.format(totalCents / 100);
    for (const button of form.querySelectorAll('button')) button.disabled = selected.length === 0;
  }

  selectAll.addEventListener('change', () => {
    for (const checkbox of checkboxes) checkbox.checked = selectAll.checked;
  });
  form.addEventListener('change', updateSummary);
  window.addEventListener('pageshow', updateSummary);
  updateSummary();
}

document.querySelectorAll('form[data-selection]').forEach(initializeSelection);
