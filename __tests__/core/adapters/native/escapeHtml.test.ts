import { escapeHtml } from "../../../../src/core/adapters/native/escapeHtml";

test("an artist's name that looks like markup stays text", () => {
  expect(escapeHtml("<b>Mirela</b> &amp; co")).toBe(
    "&lt;b&gt;Mirela&lt;/b&gt; &amp;amp; co",
  );
});
