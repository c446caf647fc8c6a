import type { EdgeInsets } from "react-native-safe-area-context";

import { sizes } from "../../app/spacing";
import type { Size } from "./fitText";

/** Every length on a display derives from its size, never from the spacing scale. */
export interface DisplayLayout {
  /** One hundredth of the shorter side. */
  unit: number;
  isPortrait: boolean;
  padding: EdgeInsets;
  /** The area inside `padding` and above the footer. */
  body: Size;
  footerHeight: number;
}

export const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export function getDisplayLayout(
  { width, height }: Size,
  insets: EdgeInsets,
): DisplayLayout {
  const unit = Math.min(width, height) / 100;
  const isPortrait = height > width;
  // Equal side paddings keep the digits centered beside a camera cutout.
  const sidePadding = Math.max(
    unit * (isPortrait ? 5 : 7),
    insets.left,
    insets.right,
  );
  const padding = {
    top: Math.max(unit * 4, insets.top),
    right: sidePadding,
    bottom: Math.max(unit, insets.bottom),
    left: sidePadding,
  };
  const footerHeight = Math.max(sizes.control, unit * 12.5);
  return {
    unit,
    isPortrait,
    padding,
    body: {
      width: width - 2 * sidePadding,
      height: height - padding.top - padding.bottom - footerHeight,
    },
    footerHeight,
  };
}

/** The type size of the footer's text and controls. */
export function getFooterFontSize({ unit }: DisplayLayout): number {
  return Math.max(13, unit * 3.8);
}

export interface Pagination<Item> {
  items: Item[];
  pageIndex: number;
  pageCount: number;
}

/** The page for `stepIndex`, which counts up forever and wraps around. */
export function getPage<Item>(
  items: Item[],
  pageSize: number,
  stepIndex: number,
): Pagination<Item> {
  const pageCount = Math.max(1, Math.ceil(items.length / pageSize));
  const pageIndex = stepIndex % pageCount;
  return {
    items: items.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
    pageIndex,
    pageCount,
  };
}
