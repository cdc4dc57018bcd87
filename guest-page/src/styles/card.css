.card {
  position: relative;
  overflow: hidden;
  aspect-ratio: 2 / 3;
  border-radius: 6% / 4%;
  background: var(--card-fill);
  box-shadow:
    0 0 0 1px rgb(255 255 255 / 14%),
    0 24px 48px -16px rgb(0 0 0 / 55%);
  container-type: inline-size;
  isolation: isolate;
}

.card-still,
.card-scene {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.card-scene {
  opacity: 0;
  transition: opacity 450ms;
}

.card[data-scene-state] .card-scene {
  opacity: 1;
}

/* The scenes' title zone: x 216 to 864 and y 205 to 510 on a 1080 x 1620 canvas. */
.card-text {
  position: absolute;
  top: 19cqw;
  left: 20cqw;
  display: flex;
  flex-direction: column;
  gap: 1.3cqw;
  justify-content: center;
  width: 60cqw;
  height: 28.2cqw;
  text-align: center;
}

.card-line {
  flex: none;
  overflow: hidden;
  color: var(--card-accent);
  font: 500 2.9cqw/1.25 var(--font-display);
  letter-spacing: 0.14em;
  text-overflow: ellipsis;
  text-transform: uppercase;
  white-space: nowrap;
}

/* The server picks a size from the title's length, and title.ts lowers --title-scale if it still overflows. */
.card-title {
  flex: none;
  color: var(--card-title);
  font: italic 500 calc(var(--title-size) * var(--title-scale, 1)) / 1.08 var(--font-display);
  letter-spacing: -0.015em;
  overflow-wrap: normal;
  text-wrap: balance;
}

.card-title-short {
  --title-size: 10.4cqw;
}

.card-title-medium {
  --title-size: 8.6cqw;
}

.card-title-long {
  --title-size: 5.8cqw;
}

.card-title-longest {
  --title-size: 4.3cqw;

  overflow-wrap: anywhere;
}

.card-title-breakable {
  overflow-wrap: anywhere;
}

.card-toggle {
  position: absolute;
  right: 4px;
  bottom: 4px;
  display: none;
  border: 9px solid transparent;
  background: rgb(18 17 16 / 85%) padding-box;
  color: var(--cream);
  outline-offset: -6px;
}

.card[data-scene-state] .card-toggle {
  display: grid;
}

/* Solid shapes, because outlined icons blur at this size. */
.card-toggle::before {
  width: 8px;
  height: 10px;
  border-inline: 3px solid;
  content: '';
}

.card[data-scene-state='paused'] .card-toggle::before {
  background: currentColor;
  clip-path: polygon(0 0, 100% 50%, 0 100%);
  translate: 1px;
}
