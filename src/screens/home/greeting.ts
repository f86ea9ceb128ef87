/** Returns the greeting for the local hour of `wallTimeMs`. */
export function getGreeting(wallTimeMs: number): string {
  const hour = new Date(wallTimeMs).getHours();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
