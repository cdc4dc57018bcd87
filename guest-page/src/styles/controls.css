.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding: 8px 24px;
  border: 1px solid var(--border);
  border-radius: var(--radius-round);
  background: var(--fill-strong);
  font-weight: 700;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  transition:
    scale 120ms,
    background-color 120ms,
    filter 120ms;
}

.button-primary {
  border: 0;
  background: var(--primary-gradient);
  color: var(--canvas);
}

.button-small {
  min-height: var(--touch-target);
  padding-inline: 16px;
  font-size: 0.875rem;
}

.button:active,
.text-link:active {
  background-color: var(--fill-pressed);
  scale: 0.97;
}

@media (hover: hover) {
  .button:hover {
    background-color: var(--fill-pressed);
    filter: brightness(1.05);
  }
}

[aria-busy='true'] .button-primary::before {
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
  content: '';
}

.text-link {
  display: inline-flex;
  align-items: center;
  justify-self: center;
  min-height: var(--touch-target);
  padding-inline: 12px;
  border-radius: var(--radius-round);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  border-radius: 50%;
}

.icon-button:active {
  background-color: var(--fill-pressed);
}

.icon-button[aria-disabled='true'] {
  background: none;
  opacity: 0.35;
  cursor: default;
}

.input {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 13px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-field);
  background: var(--fill);
  outline-offset: -1px;
}

/* A second light fill on top of the panel's would take the placeholder's contrast below 4.5:1. */
.panel .input {
  background: var(--fill-inset);
}

.input::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}

.input[aria-invalid='true'] {
  border-color: var(--no);
  outline-color: var(--no);
}

.field-error {
  color: var(--error-text);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.43;
}

.field-error:empty {
  display: none;
}

.alert {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border: 1px solid var(--no);
  border-radius: var(--radius-field);
  background: var(--fill-inset);
  font-size: 0.875rem;
  line-height: 1.43;
}

.alert .icon {
  color: var(--no);
}

.stepper {
  --icon-size: 16px;

  display: flex;
  flex: none;
  align-items: center;
  border-radius: var(--radius-round);
  background: var(--fill-strong);
}

.stepper input {
  width: 1.75em;
  height: var(--touch-target);
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  font-weight: 700;
  text-align: center;
  appearance: textfield;
}

.stepper ::-webkit-inner-spin-button {
  appearance: none;
}

.pill {
  --icon-size: 14px;

  display: inline-flex;
  flex: none;
  gap: 4px;
  align-items: center;
  padding: 4px 10px;
  border-radius: var(--radius-round);
  background: var(--fill-inset);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.pill-accent {
  padding: 1px 8px;
  background: var(--accent);
  color: var(--canvas);
  vertical-align: 1px;
}
