import { createElement } from "react";
import { createRoot } from "react-dom/client";

import { createApp } from "../../src/app/createApp";
import { createPreviewAdapters } from "./createPreviewAdapters";

const adapters = createPreviewAdapters(new URLSearchParams(location.search));
window.setcallAdapters = adapters;

// A phone has its fonts before the first layout.
Promise.all([...document.fonts].map((font) => font.load())).then(() =>
  createRoot(document.getElementById("root")!).render(
    createElement(createApp(adapters)),
  ),
);
