import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../app/spacing";
import { useIsShortWindow } from "./useIsShortWindow";

const MIN_CARD_WIDTH = 340;
/** Two of these fit beside the rail of a phone in landscape. */
const MIN_SHORT_WINDOW_CARD_WIDTH = 300;
const MAX_CARD_WIDTH = 560;

export const CARD_GAP = spacing.md;

/** For a tab: one column on a phone held upright, and as many as fit on a wider window. */
export function useCardGrid(cardCount: number) {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const railWidth = isShortWindow ? sizes.navigationRail : 0;
  const minCardWidth = isShortWindow
    ? MIN_SHORT_WINDOW_CARD_WIDTH
    : MIN_CARD_WIDTH;
  const textScale = Math.max(1, fontScale);
  const availableWidth =
    width -
    insets.left -
    insets.right -
    railWidth -
    2 * spacing.base +
    CARD_GAP;
  const fittingCount = Math.floor(
    availableWidth / (minCardWidth * textScale + CARD_GAP),
  );
  const columnCount = Math.max(1, Math.min(cardCount, fittingCount));
  const cardWidth = Math.min(
    MAX_CARD_WIDTH * textScale,
    availableWidth / columnCount - CARD_GAP,
  );
  return {
    cardWidth,
    columnCount,
    /** For a FlatList, which also needs `key={columnCount}` because it cannot change its column count. */
    listProps: {
      numColumns: columnCount,
      columnWrapperStyle: columnCount > 1 ? { gap: CARD_GAP } : undefined,
      contentContainerStyle: {
        alignSelf: "center",
        width: columnCount * (cardWidth + CARD_GAP) - CARD_GAP,
      } as const,
    },
  };
}
