export function getGreeting(localHour: number): string {
  if (localHour >= 5 && localHour < 12) return 'Good morning';
  return localHour >= 12 && localHour < 17 ? 'Good afternoon' : 'Good evening';
}
