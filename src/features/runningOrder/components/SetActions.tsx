import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { useSendAction } from "../../../hooks/useSendAction";
import { moveItem } from "../../../models/moveItem";
import type { Stage, StageSet } from "../../../models/protocol";
import { createSetDraft } from "../../../models/setDrafts";
import { isLive, isPending } from "../../../models/stageSets";
import { useOrderDraft } from "../hooks/useOrderDraft";
import { getPendingSetIds } from "../services/orderDraft";

interface Props {
  stage: Stage;
  set: StageSet;
  /** The form has unsaved input, which closing the sheet would lose. */
  hasEdits: boolean;
  onClose(): void;
}

export function SetActions({ stage, set, hasEdits, onClose }: Props) {
  const { t } = useTranslation("runningOrder");
  const sendAction = useSendAction();
  const { sets, setOrder } = useOrderDraft(stage);
  const pendingSetIds = getPendingSetIds(sets);
  const stateCommand = isPending(set) ? "skip" : "reset";

  function sendCommand(command: "skip" | "reset" | "delete") {
    onClose();
    sendAction(createSetDraft(set, command));
  }

  function moveSet(offset: number) {
    setOrder(moveItem(pendingSetIds, set.id, offset));
    onClose();
  }

  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{t("setActions.title")}</SectionLabel>
      {isPending(set) && pendingSetIds.length > 1 && (
        <View style={layoutStyles.buttonRow}>
          <Button
            isCompact
            icon="arrow-up"
            label={t("row.moveUp")}
            isDisabled={hasEdits || pendingSetIds[0] === set.id}
            onPress={() => moveSet(-1)}
            style={layoutStyles.fill}
          />
          <Button
            isCompact
            icon="arrow-down"
            label={t("row.moveDown")}
            isDisabled={hasEdits || pendingSetIds.at(-1) === set.id}
            onPress={() => moveSet(1)}
            style={layoutStyles.fill}
          />
        </View>
      )}
      <View style={layoutStyles.buttonRow}>
        <TwoTapButton
          isCompact
          icon={isPending(set) ? "skip-next-outline" : "restore"}
          label={t(`setActions.${stateCommand}`)}
          effect={t(`setActions.${stateCommand}Effect`)}
          targetKey={set.version}
          isDisabled={hasEdits}
          onConfirm={() => sendCommand(stateCommand)}
          style={layoutStyles.fill}
        />
        <TwoTapButton
          isCompact
          variant="danger"
          icon="trash-can-outline"
          label={t("setActions.delete")}
          effect={t("setActions.deleteEffect")}
          targetKey={set.version}
          isDisabled={isLive(set)}
          onConfirm={() => sendCommand("delete")}
          style={layoutStyles.fill}
        />
      </View>
      {isLive(set) && (
        <AppText tone="muted">{t("setActions.deleteRefused")}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
