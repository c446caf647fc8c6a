import { useAtom } from "jotai";
import { useState } from "react";

import { localTimerAtom } from "../../../core/state/preferences";
import { useAppServices } from "../../../hooks/useAppServices";
import { createLocalTimer, startLocalTimer } from "../../../models/LocalTimer";
import { DurationForm } from "../components/DurationForm";
import { TimerView } from "../components/TimerView";

export function FreeTimerScreen() {
  const { clock } = useAppServices().adapters;
  const [timer, setTimer] = useAtom(localTimerAtom);
  const [previousSeconds, setPreviousSeconds] = useState(0);
  if (timer) {
    return (
      <TimerView
        timer={timer}
        onChange={setTimer}
        onEdit={() => {
          setPreviousSeconds(timer.durationSeconds);
          setTimer(null);
        }}
      />
    );
  }
  return (
    <DurationForm
      initialSeconds={previousSeconds}
      onStart={(seconds) =>
        setTimer(
          startLocalTimer(createLocalTimer(seconds), clock.getWallTimeMs()),
        )
      }
    />
  );
}
