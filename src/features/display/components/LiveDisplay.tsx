import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { EdgeInsets } from "react-native-safe-area-context";

import {
  type DisplayLayout,
  getFooterFontSize,
} from "../../../components/DisplayView/displayLayout";
import { DisplayView } from "../../../components/DisplayView/DisplayView";
import type { ScreenDetails } from "../../../core/state/session";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { isBlackedOut } from "../../../models/displayContent";
import type { DisplayContent } from "../../../models/protocol";
import { useMessageAnnouncement } from "../hooks/useMessageAnnouncement";
import { HelpButton } from "./HelpButton";
import { LeaveGesture } from "./LeaveGesture";
import { LinkLostMark } from "./LinkLostMark";

const CONTROLS_TIMEOUT_MS = 8000;

interface Props {
  content: DisplayContent;
  screen: ScreenDetails;
  emergencyKey: string;
  insets: EdgeInsets;
  /** Undefined while the help form is open. */
  onRequestHelp: (() => void) | undefined;
}

/** The display with this device's controls. In a blackout they show only after a tap. */
export function LiveDisplay({
  content,
  screen,
  emergencyKey,
  insets,
  onRequestHelp,
}: Props) {
  const { size, onLayout } = useLayoutSize();
  const [tapCount, setTapCount] = useState(0);
  useMessageAnnouncement(content);

  useEffect(() => {
    if (tapCount === 0) return;
    const timeout = setTimeout(() => setTapCount(0), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [tapCount]);

  function renderControls(layout: DisplayLayout) {
    if (isBlackedOut(content) && tapCount === 0) return null;
    const fontSize = getFooterFontSize(layout);
    return (
      <>
        <LinkLostMark fontSize={fontSize} isStacked={layout.isPortrait} />
        {content.stage && onRequestHelp && (
          <HelpButton fontSize={fontSize} onConfirm={onRequestHelp} />
        )}
      </>
    );
  }

  return (
    <View onLayout={onLayout} style={styles.view}>
      <LeaveGesture
        screenName={screen.name}
        emergencyKey={emergencyKey}
        onTap={() => setTapCount(isBlackedOut(content) ? tapCount + 1 : 0)}
      >
        <DisplayView
          {...size}
          content={content}
          insets={insets}
          isLoading={screen.stageId !== null && content.stage === null}
          renderControls={renderControls}
        />
      </LeaveGesture>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimums keep an emergency readable beside the help form and its keyboard.
  view: { flex: 1, minHeight: "35%", minWidth: "50%", overflow: "hidden" },
});
