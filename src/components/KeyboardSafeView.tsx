import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Android draws edge to edge and does not resize, so both platforms pad. */
export function KeyboardSafeView({ style, children }: Props) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.view, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
