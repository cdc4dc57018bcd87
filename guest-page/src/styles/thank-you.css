/* A light page. The wash colours serve as ink: the catalog guarantees their contrast with cream. */
.theme-light {
  --text: var(--wash-bottom);
  --text-secondary: var(--wash-middle);
  --tint: color-mix(in srgb, var(--palette-0) 30%, var(--print));

  background: var(--tint);
  color-scheme: light;
}

.theme-light body {
  background: linear-gradient(var(--tint), var(--paper) min(70%, 640px));
}

.theme-light .card {
  box-shadow: 0 24px 48px -20px rgb(60 30 20 / 45%);
}

.letter {
  padding: 4px 8px;
}

.letter .heading,
.letter-signature {
  color: var(--wash-top);
}

.letter-signature {
  font: italic 500 1.25rem/1.3 var(--font-display);
}

.prints {
  position: relative;
  display: flex;
  justify-content: center;
}

.prints li {
  flex: 0 0 min(38%, 176px);
  margin-inline: -2.5%;
  animation: enter 500ms 200ms var(--ease-out) backwards;
}

.prints li:first-child {
  rotate: -8deg;
}

.prints li:nth-child(2) {
  z-index: 1;
  rotate: -1deg;
  translate: 0 12px;
  animation-delay: 320ms;
}

.prints li:last-child {
  rotate: 7deg;
  translate: none;
  animation-delay: 440ms;
}

.prints li:only-child {
  flex-basis: min(56%, 240px);
  rotate: -3deg;
}

.prints li:is(:hover, :focus-within) {
  z-index: 2;
}

.print {
  display: block;
  padding: 5% 5% 17%;
  border-radius: 3px;
  background: var(--print);
  box-shadow: 0 10px 22px -6px rgb(60 30 20 / 40%);
  transition: scale 160ms var(--ease-out);
}

.print:active {
  scale: 0.97;
}

.print img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  background: var(--tint);
  object-fit: cover;
}

@media (width < 860px) {
  .layout-thank-you {
    --card-width: clamp(232px, min((100svh - 330px) / 1.5, 100vw - 110px), 420px);
  }

  .content > .prints:first-child {
    margin-top: -64px;
    margin-bottom: 8px;
  }

  .layout-thank-you .card-toggle {
    top: 4px;
  }
}

.lightbox {
  --text: var(--cream);
  --icon-size: 24px;

  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--canvas);
  color: var(--text);
}

.lightbox[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  animation: fade 160ms;
}

html:has(.lightbox[open]) {
  overflow: hidden;
}

.lightbox-bar {
  display: flex;
  gap: 24px;
  align-items: center;
  justify-content: center;
  padding: 12px;
}

.lightbox-bar:first-child {
  justify-content: end;
}

.lightbox-bar .icon-button {
  background: var(--fill-strong);
}

.lightbox-track {
  display: flex;
  overflow-x: auto;
  outline-offset: -2px;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.lightbox-track img {
  flex: none;
  width: 100%;
  height: 100%;
  object-fit: contain;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}
