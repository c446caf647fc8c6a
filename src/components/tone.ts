import type { AppColors } from "../app/theme";

export type Tone =
  "default" | "muted" | "primary" | "running" | "warning" | "overrun";

const TONE_TOKENS = {
  default: ["onSurface", "surfaceVariant"],
  muted: ["onSurfaceVariant", "track"],
  primary: ["primary", "primaryContainer"],
  running: ["running", "runningContainer"],
  warning: ["warning", "warningContainer"],
  overrun: ["overrun", "overrunContainer"],
} as const satisfies Record<Tone, [keyof AppColors, keyof AppColors]>;

export function getToneColors(colors: AppColors, tone: Tone) {
  const [foreground, container] = TONE_TOKENS[tone];
  return { foreground: colors[foreground], container: colors[container] };
}
