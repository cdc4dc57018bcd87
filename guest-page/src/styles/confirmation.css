.confirmation {
  gap: 4px;
  margin-bottom: -12px;
}

.status-badge {
  --icon-size: 20px;

  position: absolute;
  right: -18px;
  bottom: -4px;
  display: grid;
  place-items: center;
  width: 42px;
  height: 42px;
  border: 3px solid var(--wash-top);
  border-radius: 50%;
  background: var(--status-color);
  color: var(--canvas);
  animation: pop 420ms 200ms var(--ease-spring) backwards;
}

@media (width < 860px) {
  .layout-confirmed {
    --card-width: 132px;

    padding-top: 28px;
  }

  .layout-confirmed .card {
    rotate: -4deg;
  }

  /* At this size the small lines are illegible, and the details below repeat them. */
  .layout-confirmed .card-line {
    display: none;
  }

  .layout-confirmed .card-toggle {
    right: auto;
    bottom: 0;
    left: 0;
  }
}

@media (width >= 860px) {
  .status-badge {
    --icon-size: 32px;

    top: -20px;
    right: -20px;
    width: 68px;
    height: 68px;
  }
}

.confetti {
  position: fixed;
  z-index: 3;
  inset: 0;
  overflow: hidden;
  pointer-events: none;
}

.confetti span {
  position: absolute;
  top: 140px;
  left: 50%;
  width: 11px;
  height: 6px;
  border-radius: 2px;
  opacity: 0;
}

.confetti span:nth-child(3n) {
  width: 7px;
  height: 7px;
  border-radius: 50%;
}
