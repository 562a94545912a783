const counts = new Map<string, number>();

export function incrementCounter(name: string, amount = 1): void {
  counts.set(name, getCount(name) + amount);
}

export function getCount(name: string): number {
  return counts.get(name) ?? 0;
}

export function formatCounters(): string {
  return [...counts.keys()]
    .sort()
    .map(name => `${String(getCount(name)).padStart(8)}  ${name}\n`)
    .join('');
}
