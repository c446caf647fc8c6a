/** Below this card width, at the default text size, icons no longer fit beside the controls' labels. */
const MIN_WIDTH_FOR_ICONS = 352;
const MIN_WIDTH_FOR_THREE_CONTROLS = 270;

export type ControlLayout = "full" | "compact" | "stacked";

export function getControlLayout(
  cardWidth: number,
  fontScale: number,
): ControlLayout {
  if (cardWidth / fontScale >= MIN_WIDTH_FOR_ICONS) return "full";
  return cardWidth / fontScale >= MIN_WIDTH_FOR_THREE_CONTROLS
    ? "compact"
    : "stacked";
}
