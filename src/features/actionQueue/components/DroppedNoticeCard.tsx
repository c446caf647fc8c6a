import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { layoutStyles } from "../../../components/layoutStyles";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { showAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";
import type { DroppedNotice } from "../../../models/pendingActions";
import { DecisionCard } from "./DecisionCard";

interface Props {
  notice: DroppedNotice;
}

export function DroppedNoticeCard({ notice }: Props) {
  const { t } = useTranslation(["sync", "common"]);
  const { sync } = useAppServices();
  const showToast = useToast();
  const showId = useAtomValue(showAtom)?.id;
  const count = notice.actions.length;
  const isForOpenShow = notice.actions.every(
    ({ subject }) => subject.showId === showId,
  );

  async function applyAgain() {
    const error = await sync.applyDroppedAgain(notice.id);
    showToast({
      message: error ? t(`common:actionError.${error}`) : t("dropped.applied"),
    });
  }

  function dismissNotice() {
    sync
      .dismissNotice(notice.id)
      .catch(() => showToast({ message: t("common:actionError.unavailable") }));
  }

  return (
    <DecisionCard
      title={t(`common:actionError.${notice.error}`)}
      message={t(isForOpenShow ? "dropped.message" : "dropped.otherShow", {
        count,
      })}
      actions={notice.actions}
    >
      <Button
        label={t("dropped.dismiss")}
        onPress={dismissNotice}
        style={layoutStyles.fill}
      />
      <TwoTapButton
        variant="primary"
        label={t("dropped.applyAgain")}
        effect={t("dropped.effect", { count })}
        isDisabled={!isForOpenShow}
        targetKey={count}
        onConfirm={applyAgain}
        style={layoutStyles.fill}
      />
    </DecisionCard>
  );
}
