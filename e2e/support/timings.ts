export function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

export function printDurations(label: string, durationsMs: number[]): void {
  const [median, slowest] = [getMedian(durationsMs), Math.max(...durationsMs)].map(Math.round);
  console.log(`  ${label}: median ${median} ms, slowest ${slowest} ms`);
}
