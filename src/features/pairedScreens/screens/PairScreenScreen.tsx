import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { FieldError } from "../../../components/FieldError";
import { NoShowState } from "../../../components/NoShowState";
import { Screen } from "../../../components/Screen";
import {
  getApiErrorMessage,
  getTextErrorMessage,
} from "../../../core/i18n/errorMessages";
import {
  type KnownScreen,
  knownScreensAtom,
} from "../../../core/state/screens";
import { stagesAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useClockValue } from "../../../hooks/useClockValue";
import { useKeepAwake } from "../../../hooks/useKeepAwake";
import { parseInstant } from "../../../models/instant";
import { MAX_SHORT_TEXT_LENGTH } from "../../../models/limits";
import type { RootScreenProps } from "../../../navigation/types";
import { PairCodeView } from "../components/PairCodeView";
import { ScreenFields, type ScreenValues } from "../components/ScreenFields";

/** Receipts identify a screen by its name, so the default must be unique. */
function getUnusedName(prefix: string, screens: KnownScreen[]): string {
  const names = new Set(screens.map(({ name }) => name));
  let number = 1;
  while (names.has(`${prefix} ${number}`)) number += 1;
  return `${prefix} ${number}`;
}

export function PairScreenScreen({
  navigation,
}: RootScreenProps<"PairScreen">) {
  const { t } = useTranslation(["pairedScreens", "common"]);
  const { api } = useAppServices();
  const stages = useAtomValue(stagesAtom);
  const screens = useAtomValue(knownScreensAtom);
  const [changes, setChanges] = useState<Partial<ScreenValues>>({});
  const {
    data: pairCode,
    variables,
    error,
    isPending,
    mutate: createCode,
    reset,
  } = useMutation({ mutationFn: api.createPairCode });
  const expiresAtMs = pairCode ? parseInstant(pairCode.expiresAt) : Infinity;
  const isExpired = useClockValue((nowMs) => nowMs >= expiresAtMs);
  const pairedScreen = screens.find(({ id }) => id === pairCode?.screenId);
  useKeepAwake(pairCode !== undefined && !isExpired && !pairedScreen);

  function pairAnother() {
    setChanges(({ stageId, role }) => ({ stageId, role }));
    reset();
  }

  if (pairedScreen) {
    return (
      <Screen title={t("pair.title")} isScrollable={false}>
        <EmptyState
          icon="check-bold"
          title={t("pair.done", { name: pairedScreen.name })}
          message={t("pair.doneMessage")}
          action={{
            label: t("common:actions.done"),
            onPress: navigation.goBack,
          }}
        >
          <Button
            variant="text"
            label={t("pair.another")}
            onPress={pairAnother}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (pairCode) {
    return (
      <Screen
        title={t("pair.title")}
        isScrollable={!isExpired}
        hasConnectionBanner
      >
        {isExpired ? (
          <EmptyState
            icon="timer-off-outline"
            title={t("pair.expired")}
            message={t("pair.expiredMessage")}
            action={{
              label: t("pair.newCode"),
              onPress: () => createCode(variables),
            }}
          />
        ) : (
          <PairCodeView
            code={pairCode.code}
            expiresAtMs={expiresAtMs}
            screenName={variables.name}
          />
        )}
      </Screen>
    );
  }

  const stage = stages.find(({ id }) => id === changes.stageId) ?? stages[0];
  if (!stage) {
    return (
      <Screen title={t("pair.title")} isScrollable={false}>
        <NoShowState message={t("noShow")} />
      </Screen>
    );
  }
  const role = changes.role ?? "monitor";
  const values = {
    stageId: stage.id,
    role,
    name: changes.name ?? getUnusedName(t(`role.${role}`), screens),
  };
  const nameError = getTextErrorMessage(
    values.name,
    MAX_SHORT_TEXT_LENGTH,
    t("field.nameEmpty"),
  );
  return (
    <Screen
      title={t("pair.title")}
      hasConnectionBanner
      footer={
        <>
          {error && <FieldError message={getApiErrorMessage(error)} />}
          <Button
            variant="primary"
            label={t("pair.getCode")}
            isLoading={isPending}
            isDisabled={nameError !== null}
            onPress={() => createCode(values)}
          />
        </>
      }
    >
      <ScreenFields
        values={values}
        onChange={(change) => setChanges({ ...changes, ...change })}
        stageOptions={stages.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        nameError={nameError}
      />
    </Screen>
  );
}
