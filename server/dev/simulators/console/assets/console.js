const REFRESH_INTERVAL_MS = 2000;
const TOAST_DURATION_MS = 6000;

const toast = document.getElementById('toast');
let toastTimer;

function showToast(message, tone) {
  toast.textContent = message;
  toast.className = `notice tone-${tone}`;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

/** Replaces only the sections that changed, so typed text and focus elsewhere are kept. */
async function refreshLiveSections() {
  try {
    const response = await fetch('/');
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    for (const section of page.querySelectorAll('[data-live]')) {
      const currentSection = document.getElementById(section.id);
      if (!currentSection.isEqualNode(section))
        currentSection.replaceChildren(...section.childNodes);
    }
  } catch {
    showToast('The development server is not answering.', 'danger');
  }
}

async function submitForm(form, submitter) {
  const response = await fetch(form.getAttribute('action'), {
    method: form.dataset.method ?? 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(form, submitter))),
  });
  const result = await response.json();
  if (!response.ok) throw new Error(result.detail);
  return result.message ?? 'Applied.';
}

document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const form = event.target;
  form.setAttribute('aria-busy', 'true');
  try {
    showToast(await submitForm(form, event.submitter), 'success');
  } catch (error) {
    showToast(error.message, 'danger');
  }
  form.removeAttribute('aria-busy');
  await refreshLiveSections();
});

document.addEventListener('change', ({ target }) =>
  target.closest('[data-submit-on-change]')?.requestSubmit(),
);

document.addEventListener('click', async ({ target }) => {
  const code = target.closest('[data-copy]')?.dataset.copy;
  if (!code) return;
  await navigator.clipboard.writeText(code);
  showToast(`Copied ${code}.`, 'success');
});

setInterval(() => {
  if (!document.hidden) refreshLiveSections();
}, REFRESH_INTERVAL_MS);
