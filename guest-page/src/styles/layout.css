.layout {
  /* Leaves room on a phone's first screen for the greeting and the reply bar. */
  --card-width: clamp(232px, min((100svh - 250px) / 1.5, 100vw - 72px), 440px);

  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  align-content: start;
  width: min(100%, 520px);
  margin-inline: auto;
  padding: 20px var(--gutter) 0;
}

.stage {
  position: relative;
  justify-self: center;
  width: var(--card-width);
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: center;
  justify-content: center;
  padding: 24px var(--gutter) max(16px, env(safe-area-inset-bottom));
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.footer img {
  border-radius: 6px;
}

.footer a {
  padding: 12px 4px;
}

@media (width >= 860px) {
  main.layout {
    --card-width: clamp(280px, min((100svh - 160px) / 1.5, 42vw), 520px);

    grid-template-columns: var(--card-width) minmax(0, 440px);
    gap: clamp(40px, 6vw, 88px);
    justify-content: center;
    width: 100%;
    padding-top: 64px;
  }

  .stage {
    position: sticky;
    top: 64px;
    align-self: start;
  }

  .content {
    align-content: center;
    align-self: start;
    min-height: calc(var(--card-width) * 1.5);
  }
}
