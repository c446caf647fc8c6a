import { useClockValue } from "../../hooks/useClockValue";
import { getPage, type Pagination } from "./displayLayout";

const PAGE_DURATION_MS = 8000;

/** Turns pages on the server's clock, so that adjacent screens turn together. */
export function usePage<Item>(
  items: Item[],
  pageSize: number,
): Pagination<Item> {
  const stepIndex = useClockValue((nowMs) =>
    items.length > pageSize ? Math.floor(nowMs / PAGE_DURATION_MS) : 0,
  );
  return getPage(items, pageSize, stepIndex);
}
