import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../../app/spacing";

const MIN_CARD_WIDTH = 340;
const MAX_CARD_WIDTH = 560;
/** Below this width, at the default text size, the controls' icons no longer fit beside their labels. */
const MIN_WIDTH_FOR_ICONS = 352;
const MIN_WIDTH_FOR_THREE_CONTROLS = 270;

export const CARD_GAP = spacing.md;

export type ControlLayout = "full" | "compact" | "stacked";

function getControlLayout(scaledCardWidth: number): ControlLayout {
  if (scaledCardWidth >= MIN_WIDTH_FOR_ICONS) return "full";
  return scaledCardWidth >= MIN_WIDTH_FOR_THREE_CONTROLS
    ? "compact"
    : "stacked";
}

export function useGridLayout(stageCount: number) {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableWidth =
    width - insets.left - insets.right - 2 * spacing.base + CARD_GAP;
  const fittingCount = Math.floor(
    availableWidth / (MIN_CARD_WIDTH * Math.max(1, fontScale) + CARD_GAP),
  );
  const columnCount = Math.max(1, Math.min(stageCount, fittingCount));
  const cardWidth = Math.min(
    MAX_CARD_WIDTH * fontScale,
    availableWidth / columnCount - CARD_GAP,
  );
  return {
    columnCount,
    cardWidth,
    gridWidth: columnCount * (cardWidth + CARD_GAP) - CARD_GAP,
    controlLayout: getControlLayout(cardWidth / fontScale),
  };
}
