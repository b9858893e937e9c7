/* The full text stays in the element, invisible, so that it still determines the layout. */
[data-truncated-text] {
  -webkit-text-fill-color: transparent;
}

[data-truncated-text]::after {
  content: attr(data-truncated-text) / '';
  position: absolute;
  inset: 0;
  padding: inherit;
  -webkit-text-fill-color: currentColor;
}
