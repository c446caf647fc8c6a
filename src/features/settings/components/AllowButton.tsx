import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";

interface Props {
  label: string;
  onPress(): void;
}

export function AllowButton(props: Props) {
  return <Button {...props} variant="tonal" isCompact style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.sm },
});
