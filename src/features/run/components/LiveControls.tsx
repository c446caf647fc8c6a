import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import type { IconName } from "../../../components/Icon";
import type { Show, Stage, StageSet } from "../../../models/protocol";
import { findNextSet } from "../../../models/stageSets";
import type { ControlLayout } from "../services/controlLayout";
import { CueButton } from "./CueButton";
import { ExtendButton } from "./ExtendButton";
import { SetCommandButton } from "./SetCommandButton";

const EXTENSION_MINUTES = [1, 5];

interface Props {
  show: Show;
  stage: Stage;
  set: StageSet;
  layout: ControlLayout;
}

export function LiveControls({ show, stage, set, layout }: Props) {
  const { t } = useTranslation("run");
  const navigation = useNavigation();
  const nextSet = findNextSet(stage.sets);
  const isPaused = set.state === "paused";
  const pauseCommand = isPaused ? "resume" : "pause";
  const getIcon = (icon: IconName) => (layout === "full" ? icon : undefined);
  const wideStyle = layout === "stacked" ? styles.wholeRow : styles.wide;
  return (
    <>
      <View style={styles.row}>
        <SetCommandButton
          set={set}
          command={pauseCommand}
          variant={isPaused ? "primary" : "neutral"}
          icon={getIcon(isPaused ? "play" : "pause")}
          label={t(`control.${pauseCommand}`)}
          effect={t(`effect.${pauseCommand}`)}
          style={styles.narrow}
        />
        <SetCommandButton
          set={set}
          command="end"
          icon={getIcon("stop")}
          label={t("control.end")}
          effect={t("effect.end")}
          style={styles.narrow}
        />
        <SetCommandButton
          set={set}
          command="changeover"
          fields={{ nextSetId: nextSet?.id ?? null }}
          icon={getIcon("skip-next")}
          label={t("control.changeover")}
          effect={t(nextSet ? "effect.changeover" : "effect.endLastSet")}
          style={wideStyle}
        />
      </View>
      <View style={styles.row}>
        {EXTENSION_MINUTES.map((minutes) => (
          <ExtendButton
            key={minutes}
            show={show}
            stage={stage}
            set={set}
            minutes={minutes}
            label={`+${minutes}`}
            accessibilityLabel={t("control.extend", { count: minutes })}
            style={styles.narrow}
          />
        ))}
        <Button
          label="+…"
          accessibilityLabel={t("control.adjust")}
          onPress={() =>
            navigation.navigate("AdjustTime", {
              stageId: stage.id,
              setId: set.id,
            })
          }
          style={styles.narrow}
        />
        <CueButton stageId={stage.id} style={wideStyle} />
      </View>
    </>
  );
}

// Widths are ratios, not the labels' own, so that no control moves when a label changes.
const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  narrow: { flex: 1, paddingHorizontal: spacing.xxs },
  wide: { flex: 1.35, paddingHorizontal: spacing.xxs },
  wholeRow: { width: "100%" },
});
