import { useAtomValue } from "jotai";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius } from "../../../app/spacing";
import { displayTheme } from "../../../app/theme";
import { KeyboardSafeView } from "../../../components/KeyboardSafeView";
import { ownScreenAtom, type ScreenDetails } from "../../../core/state/session";
import { drawnStateAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useKeepAwake } from "../../../hooks/useKeepAwake";
import {
  getDisplayContent,
  trimDisplayContent,
} from "../../../models/displayContent";
import { FlashOverlay } from "../components/FlashOverlay";
import { HelpForm } from "../components/HelpForm";
import { LiveDisplay } from "../components/LiveDisplay";
import { LocalLinkPrompt } from "../components/LocalLinkPrompt";
import { needsLocalLinkPermissionAtom } from "../displayAtoms";
import { useFlash } from "../hooks/useFlash";
import { useIsForeground } from "../hooks/useIsForeground";

const HELP_IDLE_TIMEOUT_MS = 60_000;

export function DisplayScreen() {
  const screen = useAtomValue(ownScreenAtom);
  useKeepAwake();
  return (
    <ThemeProvider theme={displayTheme}>
      <KeyboardSafeView style={styles.screen}>
        {screen && <DisplayMode screen={screen} />}
      </KeyboardSafeView>
    </ThemeProvider>
  );
}

/** A panel sits beside the display, so it never covers a cue or an emergency. */
function DisplayMode({ screen }: { screen: ScreenDetails }) {
  const { sync } = useAppServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const state = useAtomValue(drawnStateAtom);
  const content = useMemo(
    () => getDisplayContent(state, screen),
    [screen, state],
  );
  const emergencyKey = content.emergencies.map(({ id }) => id).join();
  const isForeground = useIsForeground();
  const { flashId, isFlashing } = useFlash(
    state.flashes,
    screen,
    content.emergencies.length > 0 || !isForeground,
  );
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [helpDraft, setHelpDraft] = useState("");
  const [isPromptClosed, setIsPromptClosed] = useState(false);
  const isPromptOpen =
    useAtomValue(needsLocalLinkPermissionAtom) &&
    !isPromptClosed &&
    emergencyKey === "" &&
    content.cue?.kind !== "blackout";
  const hasPanel = isHelpOpen || isPromptOpen;
  const isLandscape = width > height;
  const sharedEdge = isLandscape ? "right" : "bottom";

  // A backgrounded app can stay connected, but must not confirm a message that nobody sees.
  useEffect(() => {
    const visibleContent = isForeground
      ? content
      : { ...content, cue: null, emergencies: [] };
    sync.reportScreen({ content: trimDisplayContent(visibleContent), flashId });
  }, [content, flashId, isForeground, sync]);

  // An abandoned form must not shrink the countdown for the rest of the set.
  useEffect(() => {
    if (!isHelpOpen) return;
    const timeout = setTimeout(
      () => setIsHelpOpen(false),
      HELP_IDLE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [helpDraft, isHelpOpen]);

  // A new emergency takes the whole screen back.
  useEffect(() => {
    if (emergencyKey !== "") setIsHelpOpen(false);
  }, [emergencyKey]);

  return (
    <View style={[styles.screen, isLandscape && styles.row]}>
      <LiveDisplay
        content={content}
        screen={screen}
        emergencyKey={emergencyKey}
        insets={hasPanel ? { ...insets, [sharedEdge]: 0 } : insets}
        onRequestHelp={isHelpOpen ? undefined : () => setIsHelpOpen(true)}
      />
      {hasPanel && (
        <View
          style={[
            styles.panel,
            isLandscape
              ? [styles.sidePanel, { paddingRight: insets.right }]
              : styles.bottomPanel,
            { paddingBottom: insets.bottom },
          ]}
        >
          {isHelpOpen ? (
            <HelpForm
              draft={helpDraft}
              onChangeDraft={setHelpDraft}
              onClose={() => setIsHelpOpen(false)}
            />
          ) : (
            <LocalLinkPrompt onClose={() => setIsPromptClosed(true)} />
          )}
        </View>
      )}
      {isFlashing && <FlashOverlay key={flashId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: displayTheme.colors.background, flex: 1 },
  row: { flexDirection: "row" },
  panel: {
    backgroundColor: displayTheme.colors.surface,
    borderTopLeftRadius: radius.sheet,
    flexShrink: 1,
  },
  sidePanel: { borderBottomLeftRadius: radius.sheet, width: 420 },
  bottomPanel: { borderTopRightRadius: radius.sheet },
});
