import type { Unsubscribe } from "./subscription";

/**
 * What the OS draws around the digits. The text is already translated and
 * every instant is in milliseconds on the device's wall clock, because the OS
 * keeps drawing while no JavaScript runs.
 */
export interface LiveCountdownContent {
  /** The stage's name, or the app's for the free timer. */
  heading: string;
  title: string;
  /** The `setcall://` URL that a tap opens. */
  url: string;
  /** `startsAt` to `endsAt` spans the whole progress bar. */
  startsAt: number;
  /** Non-null while paused. `remainingFraction` is between 0 and 1. */
  pause: { digits: string; remainingFraction: number } | null;
  /** Shown before `endsAt`, and while paused. */
  caption: string;
  /** Replaces `caption` once `endsAt` passes. */
  overrunCaption: string;
  nextCaption: string | null;
  /** Says how recent the content is. Null when only this device can change it. */
  updatedCaption: string | null;
  /** Screen readers speak one of these two before the digits. */
  remainingLabel: string;
  overrunLabel: string;
}

/** The countdown that the OS holds, possibly from an earlier launch. */
export interface LiveCountdownStatus {
  setId: string;
  /** When `start` created it. */
  createdAt: number;
  /** The user swiped it away. `start` and `end` clear this. */
  isDismissed: boolean;
}

/** The device's one countdown. Callers await each call before the next. */
export interface LiveCountdown {
  /** True where the OS refuses `start` from the background. */
  requiresForegroundToStart: boolean;
  isEnabled(): Promise<boolean>;
  onEnabledChange(listener: (isEnabled: boolean) => void): Unsubscribe;
  /** Prompts where the OS has a prompt, and resolves to `isEnabled()`. */
  requestPermission(): Promise<boolean>;
  getStatus(): Promise<LiveCountdownStatus | null>;
  /** Replaces every existing countdown, leaving exactly one. */
  start(
    setId: string,
    endsAt: number,
    content: LiveCountdownContent,
  ): Promise<void>;
  update(
    setId: string,
    endsAt: number,
    content: LiveCountdownContent,
  ): Promise<void>;
  end(): Promise<void>;
  /**
   * The service keeps the process and its sockets running with the screen off.
   * It starts only from the foreground. Absent where the OS has no such service.
   */
  setServiceRunning?(isRunning: boolean): Promise<void>;
}
