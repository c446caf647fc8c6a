import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from "@react-native-documents/picker";

import type { PickedFile } from "../DeviceAdapters";

// Some Android document providers report a CSV file as plain text or as XLS.
const spreadsheetTypes = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type: spreadsheetTypes });
    const name = file.name ?? "spreadsheet";
    const type = file.type ?? "application/octet-stream";
    return {
      name,
      sizeBytes: file.size,
      appendTo: (form, fieldName) =>
        form.append(fieldName, { uri: file.uri, name, type }),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
