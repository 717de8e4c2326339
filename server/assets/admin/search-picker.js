function enhancePicker(picker) {
  const searchInput = picker.querySelector('[type="search"]');
  const selection = picker.querySelector('.picker-selection');
  const results = picker.querySelector('.picker-results');

  async function showResults() {
    const query = searchInput.value;
    const html = query.trim() ? await fetchResults(picker.dataset.searchPath, query) : '';
    // Responses can arrive out of order.
    if (query === searchInput.value) results.innerHTML = html;
  }

  function addToSelection({ target }) {
    for (const input of selection.querySelectorAll('input')) {
      if (!input.checked || input.value === target.value) input.closest('label').remove();
    }
    selection.append(target.closest('label'));
    results.replaceChildren();
    searchInput.value = '';
    searchInput.focus();
  }

  searchInput.addEventListener('input', showResults);
  searchInput.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    results.querySelector('input')?.click();
  });
  results.addEventListener('change', addToSelection);
}

async function fetchResults(searchPath, query) {
  // A redirect leads to the sign-in page, which must not be inserted as results.
  const response = await window
    .fetch(`${searchPath}?query=${encodeURIComponent(query)}`, { redirect: 'error' })
    .catch(() => null);
  if (response?.ok) return response.text();
  return '<small>The search failed. Check your connection and that you’re signed in.</small>';
}

document.querySelectorAll('.picker').forEach(enhancePicker);
