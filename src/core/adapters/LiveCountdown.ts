import type { Unsubscribe } from "./subscription";

/** Every instant is in milliseconds on the device's wall clock. */
export interface LiveCountdownContent {
  /** Identifies the activity: a stage id, or the free timer. */
  activityKey: string;
  heading: string;
  title: string;
  url: string;
  startsAt: number;
  pausedRemainingMs: number | null;
  updatedAt: number;
}

export interface LiveCountdown {
  isEnabled(): Promise<boolean>;
  onEnabledChange(listener: (isEnabled: boolean) => void): Unsubscribe;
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
}
