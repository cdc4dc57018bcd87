/* The build appends a [data-design] rule per design, which overrides the wash, accent, palette and card colours. */
html {
  --canvas: #121110;
  --cream: #f7f1e8;
  --text: var(--cream);
  --text-secondary: rgb(247 241 232 / 86%);
  --fill: rgb(255 255 255 / 7%);
  --fill-strong: rgb(255 255 255 / 12%);
  --fill-pressed: rgb(255 255 255 / 22%);
  --fill-inset: rgb(0 0 0 / 16%);
  --border: rgb(255 255 255 / 16%);
  --border-strong: rgb(255 255 255 / 48%);
  --primary-gradient: linear-gradient(110deg, #ffb23e, #ff5c7a);
  --yes: #3dd6a0;
  --maybe: #ffc65c;
  --no: #ff7a7a;
  --error-text: #ffd9d4;
  --paper: #fbf1dc;
  --paper-text: #3b2a1e;
  --paper-accent: #a3272b;
  --print: #fffdf8;

  --wash-top: var(--canvas);
  --wash-middle: #1b1918;
  --wash-bottom: #252220;
  --accent: #ffc65c;

  --font-body: 'DM Sans', system-ui, sans-serif;
  --font-display: Fraunces, Georgia, serif;

  --radius-field: 12px;
  --radius-card: 20px;
  --radius-round: 999px;
  --gutter: 20px;
  --touch-target: 44px;
  --ease-out: cubic-bezier(0.2, 0.8, 0.2, 1);
  --ease-spring: cubic-bezier(0.3, 1.5, 0.5, 1);
}

@media (width < 360px) {
  html {
    --gutter: 14px;
  }
}
