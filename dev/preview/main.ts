import { createElement } from "react";
import { createRoot } from "react-dom/client";

import { createApp } from "../../src/app/createApp";
import { createPreviewAdapters } from "./createPreviewAdapters";
import { LockScreenPreview } from "./lockScreen/LockScreenPreview";

const query = new URLSearchParams(location.search);
const adapters = createPreviewAdapters(query);
window.setcallAdapters = adapters;

// A phone has its fonts before the first layout.
Promise.all([...document.fonts].map((font) => font.load())).then(() =>
  createRoot(document.getElementById("root")!).render(
    query.get("view") === "lockScreen"
      ? createElement(LockScreenPreview, adapters)
      : createElement(createApp(adapters)),
  ),
);
