.form {
  gap: 16px;
  margin-top: 8px;
}

.answers {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  margin-top: 16px;
}

.answer {
  --icon-size: 24px;

  position: relative;
  display: grid;
  gap: 6px;
  place-content: center;
  place-items: center;
  min-height: 80px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--fill);
  font-weight: 700;
  transition:
    scale 120ms,
    background-color 120ms;
}

.answer input {
  position: absolute;
  z-index: 1;
  inset: -1px;
  width: auto;
  height: auto;
  border-radius: inherit;
  cursor: pointer;
  appearance: none;
}

.answer:active {
  scale: 0.97;
}

@media (hover: hover) {
  .answer:hover {
    background: var(--fill-strong);
  }
}

.answer:has(:checked) {
  border-color: transparent;
  background: var(--status-color);
  color: var(--canvas);
}

.answer :checked ~ .icon {
  animation: pop 320ms var(--ease-spring);
}

@media (forced-colors: active) {
  .answer:has(:checked) {
    border-width: 4px;
  }
}

.status-yes {
  --status-color: var(--yes);
}

.status-maybe {
  --status-color: var(--maybe);
}

.status-no {
  --status-color: var(--no);
}

.form:not(:has([name='status']:checked)) .when-answered,
.form:not(:has([value='yes']:checked, [value='maybe']:checked)) .when-attending,
.form:not(:has([value='yes']:checked)) .when-yes,
.companions:not(:has(input:not([hidden]))) {
  display: none;
}

.when-answered,
.when-attending,
.when-yes {
  animation: enter 220ms var(--ease-out);
}

.companion-inputs {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 8px;
  margin-top: 8px;
}

ul.dishes {
  margin-top: 8px;
  padding-inline: 16px;
}

.dish,
.dish-summary {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 56px;
}

.dish-summary {
  padding-block: 8px;
}

.dishes > li + li {
  border-top: 1px solid var(--border);
}

.dish-label {
  display: flex;
  flex: 1;
  gap: 12px;
  align-items: center;
  align-self: stretch;
  min-width: 0;
  padding-block: 8px;
}

.dish-label:has(:enabled) {
  cursor: pointer;
}

.dish-needed {
  flex: none;
}

.checkbox {
  --icon-size: 16px;

  display: grid;
  flex: none;
  place-items: center;
}

.checkbox > * {
  grid-area: 1 / 1;
}

.checkbox input {
  width: 24px;
  height: 24px;
  border: 1.5px solid var(--border-strong);
  border-radius: 7px;
  cursor: inherit;
  appearance: none;
}

.checkbox input:checked {
  border-color: var(--text);
  background: var(--text);
}

.checkbox input:disabled {
  border-color: var(--border);
}

.checkbox .icon {
  color: var(--canvas);
  pointer-events: none;
}

.dish:has(:disabled) .dish-label {
  color: var(--text-secondary);
}

.checkbox :not(:checked) + .icon,
.dish:has(:checked, :disabled) .dish-needed,
.dish:not(:has(:checked)) .stepper,
.dish:has([max='1']) .stepper,
.dish:not(:has(:disabled)) .dish-covered {
  display: none;
}

.note-field {
  position: relative;
}

.note-field .icon {
  position: absolute;
  top: 16px;
  left: 16px;
  color: var(--text-secondary);
  pointer-events: none;
}

.note-field textarea {
  padding-left: 46px;
  resize: none;
  field-sizing: content;
}

.note-field textarea:is(:focus, :not(:placeholder-shown)) {
  min-height: 100px;
}

/* Stays on screen beside a long dish list, so that a chosen answer is never mistaken for a sent one. */
.button-primary.when-answered {
  position: sticky;
  z-index: 1;
  bottom: 12px;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
}

@media (width < 360px) {
  .dish-covered .icon {
    display: none;
  }
}

.saved-guests:empty {
  display: none;
}
