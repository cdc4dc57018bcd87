export const motion = {
  pressDurationMs: 120,
  pressScale: 0.97,
  enterDurationMs: 220,
  staggerMs: 40,
  pulseDurationMs: 900,
  confettiDurationMs: 2600,
  toastDurationMs: 3500,
  toastWithActionDurationMs: 7000,
} as const;
