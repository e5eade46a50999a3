/* Removes browser behavior that a phone does not have. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

input,
textarea,
[role='dialog'] :not([role]) {
  outline: none;
}

textarea {
  field-sizing: content;
}
