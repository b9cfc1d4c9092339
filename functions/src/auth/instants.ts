/** The ISO 8601 instant `durationMs` after `now`. */
export function addDuration(now: Date, durationMs: number): string {
  return new Date(now.getTime() + durationMs).toISOString();
}

export function getElapsedMs(instant: string, now: Date): number {
  return now.getTime() - Date.parse(instant);
}

export function hasPassed(instant: string, now: Date): boolean {
  return getElapsedMs(instant, now) >= 0;
}
