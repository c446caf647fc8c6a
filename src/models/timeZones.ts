/** Returns "Los Angeles" for `America/Los_Angeles`. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " ");
}
