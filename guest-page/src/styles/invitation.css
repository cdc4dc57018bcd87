.note {
  width: min(100% - 24px, 380px);
  margin-inline: auto;
  padding: 14px 18px 10px;
  border-radius: 4px;
  background: var(--paper);
  box-shadow: 0 10px 24px -8px rgb(0 0 0 / 45%);
  color: var(--paper-text);
  font: italic 500 1rem/1.44 var(--font-display);
  rotate: -1.2deg;
}

.note figcaption {
  color: var(--paper-accent);
  text-align: end;
}

.message {
  font: 500 1.0625rem/1.53 var(--font-display);
  text-align: center;
  text-wrap: pretty;
}

.details {
  gap: 14px;
}

.detail {
  display: flex;
  gap: 12px;
  align-items: center;
}

.detail-text {
  display: grid;
  flex: 1;
  justify-items: start;
  min-width: 0;
  line-height: 1.38;
}

/* timeZone.ts reveals these for a guest in another zone. Without scripts the zone is always named. */
@media (scripting: enabled) {
  html:not([data-foreign-zone]) .zone {
    display: none;
  }
}

.reply-bar {
  position: fixed;
  z-index: 2;
  inset: auto 0 0;
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px max(var(--gutter), 50vw - 240px) max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--wash-middle);
  box-shadow: 0 -12px 28px -8px rgb(0 0 0 / 30%);
  transition:
    translate 220ms var(--ease-out),
    visibility 220ms;
}

.reply-bar[data-dismissed] {
  visibility: hidden;
  translate: 0 100%;
}

.reply-bar .caption {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.reply-bar .button {
  flex: none;
  min-height: 52px;
  padding-inline: 20px;
}

@media (width >= 860px), (scripting: none) {
  .reply-bar {
    display: none;
  }
}

.own-link {
  display: flex;
  gap: 8px;
  align-items: center;
}

.own-link .input {
  min-width: 0;
  text-overflow: ellipsis;
}

.own-link .button {
  flex: none;
  min-width: 5.5em;
}
