.icon {
  flex: none;
  width: var(--icon-size, 20px);
  height: var(--icon-size, 20px);
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  align-self: start;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-field);
  background: var(--fill-strong);
  color: var(--accent);
}

:is(.button, .checkbox, .pill, .status-badge, .stepper, .answer:has(:checked)) .icon {
  stroke-width: 2.5;
}
