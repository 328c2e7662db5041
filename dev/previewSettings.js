const searchParams = new URLSearchParams(window.location.search);

/** Reads a setting of the preview from the page's query string; see README.md. */
export function getPreviewSetting(name, defaultValue) {
  return searchParams.get(name) ?? defaultValue;
}
