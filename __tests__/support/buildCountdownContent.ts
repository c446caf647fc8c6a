import type { LiveCountdownContent } from "../../src/core/adapters/LiveCountdown";

export function buildCountdownContent(
  overrides: Partial<LiveCountdownContent> = {},
): LiveCountdownContent {
  return {
    heading: "Main Stage",
    title: "The Paper Lanterns",
    url: "setcall://run/main",
    startsAt: 0,
    pause: null,
    caption: "Ends 21:00",
    overrunCaption: "Overrun since 21:00",
    nextCaption: "Next: Mirela · 21:20",
    updatedCaption: "Updated 20:41",
    remainingLabel: "Time left",
    overrunLabel: "Over time",
    ...overrides,
  };
}
