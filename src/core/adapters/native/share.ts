import { Platform } from "react-native";
import Share from "react-native-share";

import type { Files } from "../DeviceAdapters";
import { getCsvShareOptions } from "./shareOptions";

export const shareCsv: Files["shareCsv"] = async (file) => {
  await Share.open(getCsvShareOptions(file, Platform.OS));
};
