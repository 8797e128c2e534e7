import { fetchDocument, replaceContent } from './fragments.js';

const form = document.querySelector('.filters');
let abortController;

/** Applies a filter without a page load, which would take the focus away from its control. */
async function applyFilter({ target }) {
  if (target.name === 'certification') {
    form.elements.domain.value = '';
  }
  abortController?.abort();
  abortController = new AbortController();
  const { signal } = abortController;
  const filters = [...new FormData(form)].filter(([, value]) => value !== '');
  const url = `${form.action}?${new URLSearchParams(filters)}`;
  try {
    const source = await fetchDocument(url, { signal });
    replaceContent('results', source);
    if (target.name === 'certification') {
      replaceContent('domain', source);
      form.elements.domain.value = '';
    }
    history.replaceState(null, '', url);
  } catch {
    if (!signal.aborted) {
      form.submit();
    }
  }
}

for (const control of form.querySelectorAll('select, [type=checkbox]')) {
  control.addEventListener('change', applyFilter);
}

// The editor's Close link returns to the same filters and page.
window.addEventListener('pagehide', () => sessionStorage.setItem('listQuery', location.search));
