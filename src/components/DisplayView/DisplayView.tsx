import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import type { EdgeInsets } from "react-native-safe-area-context";

import { displayTheme } from "../../app/theme";
import type { DisplayContent } from "../../models/protocol";
import { getStageActivity } from "../../models/stageActivity";
import { ActivityCountdown } from "./ActivityCountdown";
import { BoardBody } from "./BoardBody";
import { DisplayFooter } from "./DisplayFooter";
import {
  type DisplayLayout,
  getDisplayLayout,
  NO_INSETS,
} from "./displayLayout";
import { DisplayMessage } from "./DisplayMessage";
import { EmergencyBanner } from "./EmergencyBanner";
import type { Size } from "./fitText";
import { MonitorBody } from "./MonitorBody";

interface Props extends Size {
  content: DisplayContent;
  insets?: EdgeInsets;
  /** The screen has a stage whose state has not arrived yet. */
  isLoading?: boolean;
  /** The device's own controls, at the end of the footer. */
  renderControls?(layout: DisplayLayout): ReactNode;
}

/** Draws `content` at any size, for a paired screen and for each preview of one. */
export function DisplayView({
  content,
  width,
  height,
  insets = NO_INSETS,
  isLoading = false,
  renderControls,
}: Props) {
  const layout = getDisplayLayout({ width, height }, insets);
  const { top, right, bottom, left } = layout.padding;
  const hasCaption =
    content.emergencies.length > 0 ||
    (content.role === "monitor" && content.cue?.kind !== "blackout");
  return (
    <ThemeProvider theme={displayTheme}>
      <View
        style={[
          styles.view,
          { width, height, paddingTop: top, paddingBottom: bottom },
          { paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={layout.body}>
          <DisplayBody
            content={content}
            layout={layout}
            isLoading={isLoading}
          />
        </View>
        <DisplayFooter
          stage={hasCaption ? content.stage : null}
          layout={layout}
          controls={renderControls?.(layout)}
        />
      </View>
    </ThemeProvider>
  );
}

function DisplayBody({
  content: { role, stage, cue, emergencies },
  layout,
  isLoading,
}: {
  isLoading: boolean;
  content: DisplayContent;
  layout: DisplayLayout;
}) {
  const { t } = useTranslation("display");
  const { body } = layout;
  if (!stage) {
    const key = isLoading ? "loading" : "notAssigned";
    return (
      <DisplayMessage
        {...body}
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
      />
    );
  }
  if (emergencies.length > 0) {
    const activity = getStageActivity(stage);
    const countdownHeight = activity.kind === "live" ? body.height * 0.2 : 0;
    return (
      <>
        <EmergencyBanner
          emergencies={emergencies}
          layout={layout}
          height={body.height - countdownHeight}
        />
        {activity.kind === "live" && (
          <View style={{ marginTop: layout.unit * 2 }}>
            <ActivityCountdown
              activity={activity}
              width={body.width}
              height={countdownHeight - layout.unit * 2}
            />
          </View>
        )}
      </>
    );
  }
  if (cue?.kind === "blackout") return null;
  return role === "board" ? (
    <BoardBody stage={stage} layout={layout} />
  ) : (
    <MonitorBody stage={stage} cue={cue} layout={layout} />
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: displayTheme.colors.background, overflow: "hidden" },
});
