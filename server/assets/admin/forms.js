let hasUnsavedInput = document.querySelector('form[data-unsaved]') !== null;

document.querySelector('[aria-invalid="true"]')?.focus();

document.addEventListener('input', ({ target }) => {
  if (target.name && target.closest('[data-confirms-discard]')) hasUnsavedInput = true;
  target.closest('.field')?.querySelector('.field-error')?.remove();
  target.ariaInvalid = null;
});

document.addEventListener('submit', (event) => {
  const { target: form, submitter } = event;
  const { confirmation, confirmsDiscard } = form.dataset;
  if (form.ariaBusy || (confirmation && !window.confirm(confirmation))) {
    event.preventDefault();
    return;
  }
  if (confirmsDiscard) hasUnsavedInput = false;
  // Staff can cancel the navigation in the unload prompt, and the form would then stay busy.
  if (hasUnsavedInput) return;
  form.ariaBusy = 'true';
  if (submitter) submitter.ariaBusy = 'true';
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput) event.preventDefault();
});

// The back/forward cache restores a page as it was left, with its form still busy.
window.addEventListener('pageshow', () => {
  for (const element of document.querySelectorAll('[aria-busy]')) element.ariaBusy = null;
});
