// Renders the app, adaptive, splash and notification icons from assets/mark.svg.
import { readFileSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import config from "../app.config.js";

const MARK_SIZE = 120;
const mark = readFileSync("assets/mark.svg", "utf8");

function renderIcon(fileName, { padding, background, width = 1024 }) {
  const size = MARK_SIZE + 2 * padding;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-padding} ${-padding} ${size} ${size}">${mark}</svg>`;
  const image = new Resvg(svg, {
    background,
    fitTo: { mode: "width", value: width },
  });
  writeFileSync(`assets/${fileName}`, image.render().asPng());
}

renderIcon("icon.png", {
  padding: 16,
  background: config.android.adaptiveIcon.backgroundColor,
});
// Android masks both to a circle.
renderIcon("adaptive-icon.png", { padding: 58 });
renderIcon("splash-icon.png", { padding: 20 });
// Android draws only its alpha channel.
renderIcon("notification-icon.png", { padding: 0, width: 96 });
