import { useAtomValue } from "jotai";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { NoShowState } from "../../../components/NoShowState";
import { PastShowScreensBanner } from "../../../components/PastShowScreensBanner";
import { TabScreen } from "../../../components/TabScreen";
import {
  emergenciesAtom,
  showAtom,
  stagesAtom,
} from "../../../core/state/show";
import { useIsShortWindow } from "../../../hooks/useIsShortWindow";
import { ActiveEmergencies } from "../components/ActiveEmergencies";
import { EmergencyFields } from "../components/EmergencyFields";
import { EmergencyHistory } from "../components/EmergencyHistory";
import {
  EmergencyPane,
  type PaneScrollView,
} from "../components/EmergencyPane";
import { SendEmergencyButton } from "../components/SendEmergencyButton";
import { useEmergencyForm } from "../hooks/useEmergencyForm";
import { useUnclearedScreenNames } from "../hooks/useUnclearedScreenNames";

const MIN_TWO_PANE_WIDTH = 560;

export function EmergencyScreen() {
  const { t } = useTranslation("emergency");
  const { width, height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const show = useAtomValue(showAtom);
  const stages = useAtomValue(stagesAtom);
  const emergencies = useAtomValue(emergenciesAtom);
  const unclearedScreenNames = useUnclearedScreenNames();
  const hasTwoPanes =
    show !== null && width > height && width >= MIN_TWO_PANE_WIDTH;
  const formPaneRef = useRef<PaneScrollView>(null);
  const listPaneRef = useRef<PaneScrollView>(null);
  const fieldsOffsetRef = useRef(0);
  const form = useEmergencyForm(show?.id, stages, () =>
    (hasTwoPanes ? listPaneRef : formPaneRef).current?.scrollTo({ y: 0 }),
  );

  function showErrors() {
    form.showErrors();
    formPaneRef.current?.scrollTo({ y: fieldsOffsetRef.current });
  }

  const activeList = (
    <ActiveEmergencies
      emergencies={emergencies}
      unclearedScreenNames={unclearedScreenNames}
    />
  );
  const history = show && <EmergencyHistory showId={show.id} />;
  const sendButton = show && (
    <SendEmergencyButton form={form} onInvalid={showErrors} />
  );
  // Below the form in a short window, the button would hide the message field.
  const isSendInListPane = hasTwoPanes && isShortWindow;
  // There it would hide a receipt, so it waits until there is something to send.
  const isSendHidden = emergencies.length > 0 && form.text === "";
  return (
    <TabScreen
      title={t("title")}
      subtitle={show?.name}
      hasEmergencyBanner={false}
    >
      <PastShowScreensBanner />
      <View style={styles.panes}>
        <EmergencyPane
          scrollRef={formPaneRef}
          footer={!isSendInListPane && sendButton}
        >
          {!hasTwoPanes && activeList}
          {show ? (
            <EmergencyFields
              form={form}
              stages={stages}
              onLayout={({ nativeEvent }) =>
                (fieldsOffsetRef.current = nativeEvent.layout.y)
              }
            />
          ) : (
            <NoShowState message={t("noShow")} />
          )}
          {!hasTwoPanes && history}
        </EmergencyPane>
        {hasTwoPanes && (
          <EmergencyPane
            scrollRef={listPaneRef}
            footer={isSendInListPane && !isSendHidden && sendButton}
          >
            {activeList}
            {history}
          </EmergencyPane>
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: "row" } });
