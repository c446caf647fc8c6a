import type { Tone } from "../../../src/components/tone";
import type { LiveCountdownContent } from "../../../src/core/adapters/LiveCountdown";
import { formatCountdown } from "../../../src/models/countdown";
import { SECOND_MS } from "../../../src/models/instant";
import type { FakeActivity } from "../../fakes/createFakeLiveCountdown";

export interface ActivityDrawing {
  content: LiveCountdownContent;
  tone: Tone;
  digits: string;
  caption: string;
  remainingFraction: number;
}

/** Uses only what the OS is given, as `CountdownPresentation` does in Swift. */
export function getActivityDrawing(
  { endsAt, content }: FakeActivity,
  nowMs: number,
): ActivityDrawing {
  if (content.pause) {
    return {
      ...content.pause,
      content,
      tone: "muted",
      caption: content.caption,
    };
  }
  const remainingMs = endsAt - nowMs;
  const isOverrun = remainingMs <= 0;
  return {
    content,
    tone: isOverrun ? "overrun" : "running",
    digits: formatCountdown(Math.ceil(remainingMs / SECOND_MS)),
    caption: isOverrun ? content.overrunCaption : content.caption,
    remainingFraction: isOverrun
      ? 1
      : remainingMs / (endsAt - content.startsAt),
  };
}
