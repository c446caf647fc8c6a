import type { LiveCountdownContent } from "../../LiveCountdown";

/** Android tints the icon, never the digits. Each reads on a light and a dark shade. */
export const accentColors = {
  running: "#0A7544",
  paused: "#4F596D",
  overrun: "#C21F17",
};

/** An ongoing notification, as plain text. */
export interface CountdownNotification {
  heading: string;
  title: string;
  body: string;
  url: string;
  accentColor: string;
  /** The chronometer counts down to this instant, then below zero. Null hides it. */
  chronometerEndsAt: number | null;
  /** Android cannot animate the bar, so only a paused countdown has one. */
  remainingPercent: number | null;
}

const joinCaptions = (...captions: (string | null)[]) =>
  captions.filter(Boolean).join(" · ");

export function getCountdownNotification(
  endsAt: number,
  content: LiveCountdownContent,
  nowMs: number,
): CountdownNotification {
  const { heading, title, url, pause, caption, nextCaption } = content;
  if (pause) {
    return {
      heading,
      title,
      url,
      body: joinCaptions(pause.digits, caption, nextCaption),
      accentColor: accentColors.paused,
      chronometerEndsAt: null,
      remainingPercent: Math.round(pause.remainingFraction * 100),
    };
  }
  const isOverrun = nowMs >= endsAt;
  return {
    heading,
    title,
    url,
    body: joinCaptions(
      isOverrun ? content.overrunCaption : caption,
      nextCaption,
    ),
    accentColor: isOverrun ? accentColors.overrun : accentColors.running,
    chronometerEndsAt: endsAt,
    remainingPercent: null,
  };
}
