let hasUnsavedText =
  document.querySelector('[data-unsaved], form:has(textarea) .field-error') !== null;

document.querySelector('[aria-invalid="true"]')?.focus();

document.addEventListener('input', ({ target }) => {
  if (target.name && target.form?.querySelector('textarea')) hasUnsavedText = true;
  target.closest('.field')?.querySelector('.field-error')?.remove();
  target.ariaInvalid = null;
});

document.addEventListener('submit', (event) => {
  const form = event.target;
  const { confirmation } = form.dataset;
  if (form.ariaBusy || (confirmation && !window.confirm(confirmation))) {
    event.preventDefault();
    return;
  }
  hasUnsavedText = false;
  if (form.method === 'post') form.ariaBusy = 'true';
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedText) event.preventDefault();
});

// The back/forward cache restores a page as it was left, with its form still busy.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) form.ariaBusy = null;
});
