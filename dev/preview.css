/* Makes the browser draw what a phone draws. */
html {
  background: #25272d;
  color-scheme: dark;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: none;
}

svg {
  flex-shrink: 0;
}

input:focus,
textarea:focus {
  outline: none;
}

textarea {
  field-sizing: content;
}
