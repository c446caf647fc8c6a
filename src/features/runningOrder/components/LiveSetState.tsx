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

function useSetState(set: StageSet) {
  return useClockValue((nowMs) => getSetState(set, nowMs), {
    phaseMs: getSetCountdown(set).endsAtMs,
  });
}

export function LiveSetChip({ set }: Props) {
  return (
    <View style={styles.chip}>
      <SetStateChip state={useSetState(set)} />
    </View>
  );
}

export function LiveSetOutline({ set }: Props) {
  const { colors } = useAppTheme();
  const state = useSetState(set);
  const borderColor =
    state === "running" || state === "overrun" ? colors[state] : colors.primary;
  return <View style={[styles.outline, { borderColor }]} />;
}

const styles = StyleSheet.create({
  chip: { marginEnd: spacing.sm, marginVertical: spacing.xs },
  outline: {
    borderRadius: radius.button,
    borderWidth: 1.5,
    inset: 0,
    pointerEvents: "none",
    position: "absolute",
  },
});
