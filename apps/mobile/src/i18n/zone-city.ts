/** "Buenos Aires" from "America/Argentina/Buenos_Aires". */
export function zoneCity(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
