import { fetchDocument, replaceContent } from './fragments.js';

const PREVIEW_DELAY_MS = 200;

const form = document.getElementById('question-form');
const preview = document.getElementById('preview');
const reports = document.getElementById('reports');
const saveStatus = document.getElementById('save-status');
const previewStatus = document.getElementById('preview-status');

const initialValues = serializeForm();
const isSaveRefused = document.querySelector('[data-unsaved]') !== null;
let isSubmitting = false;
let previewTimer;
let abortController;

function serializeForm() {
  return new URLSearchParams(new FormData(form));
}

function hasUnsavedChanges() {
  return isSaveRefused || String(serializeForm()) !== String(initialValues);
}

function updateSaveStatus() {
  saveStatus.textContent = hasUnsavedChanges() ? 'Unsaved changes' : 'No changes';
}

function scrollPreviewToFocus() {
  const element = preview.querySelector(`[data-fields~="${document.activeElement.name}"]`);
  if (element) {
    preview.scrollTop = element.offsetTop - (preview.clientHeight - element.offsetHeight) / 2;
  }
}

async function updatePreview() {
  abortController?.abort();
  abortController = new AbortController();
  const { signal } = abortController;
  try {
    const options = { method: 'POST', body: serializeForm(), signal };
    const source = await fetchDocument('/admin/questions/preview', options);
    preview.replaceChildren(...source.body.childNodes);
    scrollPreviewToFocus();
    previewStatus.textContent = '';
  } catch {
    if (!signal.aborted) {
      previewStatus.textContent = "Couldn't update";
    }
  }
}

/** Resolves a report without a page load, which would discard an unsaved edit. */
async function resolveReport(event) {
  event.preventDefault();
  try {
    replaceContent('reports', await fetchDocument(event.target.action, { method: 'POST' }));
    reports.focus();
  } catch {
    // An ordinary submission shows the error page.
    event.target.submit();
  }
}

form.addEventListener('input', () => {
  isSubmitting = false;
  updateSaveStatus();
  clearTimeout(previewTimer);
  previewTimer = setTimeout(updatePreview, PREVIEW_DELAY_MS);
});
form.addEventListener('focusin', scrollPreviewToFocus);
form.addEventListener('submit', () => {
  isSubmitting = true;
});
window.addEventListener('beforeunload', event => {
  if (hasUnsavedChanges() && !isSubmitting) {
    event.preventDefault();
  }
});
for (const option of form.querySelectorAll('.unused-option')) {
  option.addEventListener('toggle', () => option.querySelector('textarea').focus());
}
reports?.addEventListener('submit', resolveReport);

document.getElementById('close-link').search = sessionStorage.getItem('listQuery') ?? '';
updateSaveStatus();
