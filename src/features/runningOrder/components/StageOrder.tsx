import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { FloatingButton } from "../../../components/FloatingButton";
import { layoutStyles } from "../../../components/layoutStyles";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { useSendAction } from "../../../hooks/useSendAction";
import { createReorderDraft } from "../../../models/orderDrafts";
import type { Show, Stage } from "../../../models/protocol";
import { useOrderDraft } from "../hooks/useOrderDraft";
import { getOrderSignature } from "../services/orderDraft";
import { SetList } from "./SetList";

interface Props {
  show: Show;
  stage: Stage;
}

export function StageOrder({ show, stage }: Props) {
  const { t } = useTranslation("runningOrder");
  const navigation = useNavigation();
  const sendAction = useSendAction();
  const { sets, hasDraft, hasListChanged, setOrder } = useOrderDraft(stage);
  const addAction = {
    label: t("addSet"),
    icon: "plus",
    onPress: () => navigation.navigate("SetForm", { stageId: stage.id }),
  } as const;

  async function saveOrder() {
    const draft = createReorderDraft(show.id, stage, sets);
    if (await sendAction(draft, { waitForServer: true })) {
      setOrder(null);
    }
  }

  if (sets.length === 0) {
    return (
      <EmptyState
        icon="playlist-music"
        title={t("empty.title")}
        message={t("empty.message", { stageName: stage.name })}
        action={addAction}
      >
        <Button
          label={t("empty.import")}
          icon="file-table-outline"
          variant="text"
          onPress={() =>
            navigation.navigate("ImportOrder", { showId: show.id })
          }
        />
      </EmptyState>
    );
  }
  return (
    <View style={layoutStyles.fill}>
      <SetList show={show} stage={stage} sets={sets} onReorder={setOrder} />
      {hasDraft ? (
        <Card style={[layoutStyles.column, styles.draftBar]}>
          <AppText
            aria-live="polite"
            tone={hasListChanged ? "warning" : "muted"}
          >
            {t(hasListChanged ? "draft.listChanged" : "draft.unsaved")}
          </AppText>
          <View style={layoutStyles.buttonRow}>
            <Button
              label={t("draft.discard")}
              onPress={() => setOrder(null)}
              style={layoutStyles.fill}
            />
            <TwoTapButton
              variant="primary"
              label={t("draft.save")}
              effect={t("form.saveEffect")}
              targetKey={getOrderSignature(sets)}
              onConfirm={saveOrder}
              style={layoutStyles.fill}
            />
          </View>
        </Card>
      ) : (
        <FloatingButton {...addAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  draftBar: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
