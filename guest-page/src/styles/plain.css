.page-plain {
  background:
    radial-gradient(60% 320px at 35% 0, rgb(255 178 62 / 16%), transparent),
    radial-gradient(60% 320px at 70% 0, rgb(255 92 122 / 14%), transparent), var(--canvas);
}

.plain {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: center;
  width: min(100%, 560px);
  margin-inline: auto;
  padding: 48px 24px 24px;
}

.plain-logo {
  border-radius: 16px;
  box-shadow: 0 0 0 1px var(--border);
}

.plain h1 {
  font: italic 500 2.25rem/1.14 var(--font-display);
  letter-spacing: -0.015em;
  text-wrap: balance;
}

.plain h2 {
  margin-top: 16px;
  font-size: 1.125rem;
}

.plain :is(p, li) {
  color: var(--text-secondary);
}

.plain strong {
  color: var(--text);
}

.plain ul {
  display: grid;
  gap: 8px;
  padding-inline-start: 20px;
}

.plain .button {
  width: 100%;
  margin-top: 8px;
}
