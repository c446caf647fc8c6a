import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { heldActionIdsAtom } from "../../../core/state/queue";

/** Opens the queue when the app launches with an old emergency that awaits "Send" or "Clear". */
export function useHeldEmergencyPrompt(): void {
  const navigation = useNavigation();
  const hasHeldEmergency = useAtomValue(heldActionIdsAtom).length > 0;
  useEffect(() => {
    if (hasHeldEmergency) navigation.navigate("ActionQueue");
  }, [hasHeldEmergency, navigation]);
}
