/* A phone's navigation bar keeps its buttons off the edges. The browser's version does not. */
div:has(> div > h1[aria-level='1']) {
  padding-inline: 16px;
}
