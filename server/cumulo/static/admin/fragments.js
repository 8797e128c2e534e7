/** Returns the page at `url` as a document. Rejects on an error status. */
export async function fetchDocument(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} answered with status ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

/** Gives the element with `id` the children that it has in `source`. Throws if `source` lacks it. */
export function replaceContent(id, source) {
  document.getElementById(id).replaceChildren(...source.getElementById(id).childNodes);
}
