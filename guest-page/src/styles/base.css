*,
::before,
::after {
  box-sizing: border-box;
}

* {
  margin: 0;
}

html {
  background: var(--wash-top);
  color-scheme: dark;
  /* The bottom padding clears the reply bar and the sticky submit button. */
  scroll-padding-block: 24px 88px;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  min-height: 100dvh;
  overflow-x: clip;
  background: linear-gradient(var(--wash-top), var(--wash-middle) 45%, var(--wash-bottom));
  color: var(--text);
  font: 1rem/1.5 var(--font-body);
  font-synthesis: none;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

[hidden] {
  display: none !important;
}

a {
  color: inherit;
  text-underline-offset: 3px;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

fieldset,
legend {
  min-width: 0;
  padding: 0;
  border: 0;
}

ul[class] {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

[tabindex='-1']:focus {
  outline: none;
}

.heading {
  font: italic 500 2rem/1.19 var(--font-display);
  letter-spacing: -0.015em;
  text-wrap: balance;
}

.subheading {
  font-size: 1.125rem;
  line-height: 1.35;
}

.label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.lead {
  color: var(--text-secondary);
  text-wrap: pretty;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 1.43;
}

.centered {
  text-align: center;
}

/* Each line that a host typed keeps its break and takes its own direction. */
.multiline {
  white-space: pre-line;
  unicode-bidi: plaintext;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.stack-tight {
  gap: 6px;
}

.panel {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--fill);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
