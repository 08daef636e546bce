/** @param hour local hour, from 0 to 23. */
export function getGreeting(hour: number, displayName?: string): string {
  const period = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return displayName ? `Good ${period}, ${displayName}` : `Good ${period}`;
}

export function getHeadline(liveClassNames: string[]): string {
  if (liveClassNames.length === 0) return 'Every part,\nthe same beat.';
  if (liveClassNames.length === 1) return `${liveClassNames[0]}\nis rehearsing now.`;
  return `${liveClassNames.length} classes\nare rehearsing now.`;
}
