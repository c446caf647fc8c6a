import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { SetStateChip } from "../../../components/SetStateChip";
import { useClockValue } from "../../../hooks/useClockValue";
import { getSetCountdown, getSetState } from "../../../models/countdown";
import type { StageSet } from "../../../models/protocol";

interface Props {
  set: StageSet;
}

/** The state chip and outline of a live row. Both change at overrun. */
export function LiveSetFrame({ set }: Props) {
  const { colors } = useAppTheme();
  const state = useClockValue((nowMs) => getSetState(set, nowMs), {
    phaseMs: getSetCountdown(set).endsAtMs ?? undefined,
  });
  const borderColor =
    state === "running" || state === "overrun" ? colors[state] : colors.primary;
  return (
    <>
      <View style={styles.chip}>
        <SetStateChip state={state} />
      </View>
      <View style={[styles.outline, { borderColor }]} />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { marginEnd: spacing.md },
  outline: {
    borderRadius: radius.button,
    borderWidth: 1.5,
    inset: 0,
    pointerEvents: "none",
    position: "absolute",
  },
});
