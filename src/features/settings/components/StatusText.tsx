import { AppText } from "../../../components/AppText";

interface Props {
  label: string;
  needsAttention: boolean;
}

export function StatusText({ label, needsAttention }: Props) {
  return (
    <AppText variant="labelMedium" tone={needsAttention ? "warning" : "muted"}>
      {label}
    </AppText>
  );
}
