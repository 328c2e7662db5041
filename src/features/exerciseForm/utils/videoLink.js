const WEB_LINK_PATTERN = /^((https?:)?\/\/)?[^\s/@:?#.]+(\.[^\s/@:?#.]+)+(:\d+)?([/?#]\S*)?$/i;

/** True for blank `text` or a web link. The scheme is optional: the server stores HTTPS. */
export function isValidVideoLink(text) {
  const link = text.trim();
  return link === '' || WEB_LINK_PATTERN.test(link);
}
