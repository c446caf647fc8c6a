import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { timeTextStyle } from "../app/typography";
import { useCountdownReading } from "../hooks/useCountdownReading";
import { formatCountdown } from "../models/countdown";
import { getLocalTimerCountdown, type LocalTimer } from "../models/LocalTimer";
import { AppText } from "./AppText";
import { ListRow } from "./ListRow";

interface Props {
  timer: LocalTimer;
}

/** Shows a running or paused free timer from another route, and opens it. */
export function StartedTimerRow({ timer }: Props) {
  const { t } = useTranslation(["freeTimer", "common"]);
  const navigation = useNavigation();
  const { seconds, phase } = useCountdownReading(
    getLocalTimerCountdown(timer),
    true,
  );
  const isPaused = timer.pausedRemainingMs !== null;
  const runningState = phase === "overrun" ? "overrun" : "running";
  const runningTone = phase === "normal" ? "running" : phase;
  return (
    <ListRow
      icon="timer-outline"
      title={t("title")}
      description={t(`common:setState.${isPaused ? "paused" : runningState}`)}
      trailing={
        <AppText
          variant="headlineSmall"
          tone={isPaused ? "muted" : runningTone}
          maxFontSizeMultiplier={1.2}
          style={timeTextStyle}
        >
          {formatCountdown(seconds, true)}
        </AppText>
      }
      onPress={() => navigation.navigate("FreeTimer")}
    />
  );
}
