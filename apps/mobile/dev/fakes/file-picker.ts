import type { FilePicker } from "@/lib/service-types/files";

export const browserFilePicker: FilePicker = {
  pickFile: mimeTypes =>
    new Promise(resolve => {
      const input = document.createElement("input");
      input.type = "file";
      input.accept = mimeTypes.join(",");
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, content: file } : null);
      };
      input.click();
    }),
};
