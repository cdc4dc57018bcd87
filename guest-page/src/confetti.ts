const PARTICLE_COUNT = 70;
const PALETTE_SIZE = 5;
const MAX_SPREAD_PX = 520;

function getRandomBetween(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

function animateParticle(particle: HTMLElement): Animation {
  const x = getRandomBetween(-1, 1) * Math.min(innerWidth / 2, MAX_SPREAD_PX);
  const y = getRandomBetween(-150, 90);
  const rotation = getRandomBetween(-540, 540);
  return particle.animate(
    [
      { opacity: 1, transform: 'translate(0, 0) rotate(0) scale(0.3)', easing: 'cubic-bezier(0.1, 0.9, 0.3, 1)' },
      { opacity: 1, transform: `translate(${x}px, ${y}px) rotate(${rotation / 2}deg)`, offset: 0.3, easing: 'ease-in' },
      { opacity: 0, transform: `translate(${x * 1.15}px, ${y + 320}px) rotate(${rotation * 2}deg)` },
    ],
    { duration: getRandomBetween(1900, 2900), delay: getRandomBetween(100, 260) },
  );
}

export async function launchConfetti(): Promise<void> {
  const container = document.createElement('div');
  container.className = 'confetti';
  document.body.append(container);

  const animations = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
    const particle = container.appendChild(document.createElement('span'));
    particle.style.background = `var(--palette-${index % PALETTE_SIZE})`;
    return animateParticle(particle);
  });
  await Promise.allSettled(animations.map(({ finished }) => finished));
  container.remove();
}
