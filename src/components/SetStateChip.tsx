import { useTranslation } from "react-i18next";

import type { SetState } from "../models/protocol";
import type { IconName } from "./Icon";
import { StateChip } from "./StateChip";
import type { Tone } from "./tone";

const STATE_APPEARANCES: Record<SetState, { icon: IconName; tone: Tone }> = {
  pending: { icon: "clock-outline", tone: "muted" },
  running: { icon: "play", tone: "running" },
  paused: { icon: "pause", tone: "primary" },
  overrun: { icon: "alert", tone: "overrun" },
  done: { icon: "check", tone: "muted" },
};

interface Props {
  state: SetState;
}

export function SetStateChip({ state }: Props) {
  const { t } = useTranslation();
  return (
    <StateChip label={t(`setState.${state}`)} {...STATE_APPEARANCES[state]} />
  );
}
