import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { fontFamilies } from "../../../app/typography";
import { AppText } from "../../../components/AppText";

interface Props {
  title: string;
  description: string;
  email?: string;
}

export function StepHeading({ title, description, email }: Props) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headlineLarge">
        {title}
      </AppText>
      <View>
        <AppText variant="bodyLarge" tone="muted">
          {description}
        </AppText>
        {email ? (
          <AppText variant="bodyLarge" style={styles.email}>
            {email}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  email: { fontFamily: fontFamilies.semiBold },
});
