import type { Files, PickedFile } from "../../src/core/adapters/DeviceAdapters";

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    appendTo: (form, fieldName) => form.append(fieldName, file),
  };
}

export const browserFiles: Files = {
  pickSpreadsheet: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.accept = ".csv,.tsv,.txt,.xlsx";
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? convertToPickedFile(file) : null);
      };
      input.click();
    }),

  async shareCsv({ name, content }) {
    const link = document.createElement("a");
    link.download = name;
    link.href = URL.createObjectURL(new Blob([content], { type: "text/csv" }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
