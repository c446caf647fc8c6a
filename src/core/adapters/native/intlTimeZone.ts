const GMT_OFFSET_PATTERN = /^GMT([+-]\d\d):?(\d\d)$/;

/**
 * A device set to a fixed offset names its zone `GMT+05:30` on Android and
 * `GMT+0530` on iOS. `Intl` throws on both, and accepts `+05:30`.
 */
export function toIntlTimeZone(deviceTimeZone: string): string {
  return deviceTimeZone.replace(GMT_OFFSET_PATTERN, "$1:$2");
}
