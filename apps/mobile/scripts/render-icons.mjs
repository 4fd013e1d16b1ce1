// Renders the app icon, the adaptive icon and the splash icon from assets/mark.svg.
import { readFileSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

const MARK_SIZE = 120;
const mark = readFileSync("assets/mark.svg", "utf8");
const { expo } = JSON.parse(readFileSync("app.json", "utf8"));

function renderIcon(fileName, padding, background) {
  const size = MARK_SIZE + 2 * padding;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-padding} ${-padding} ${size} ${size}">${mark}</svg>`;
  const image = new Resvg(svg, {
    background,
    fitTo: { mode: "width", value: 1024 },
  });
  writeFileSync(`assets/${fileName}`, image.render().asPng());
}

renderIcon("icon.png", 16, expo.android.adaptiveIcon.backgroundColor);
// Android masks both to a circle.
renderIcon("adaptive-icon.png", 58);
renderIcon("splash-icon.png", 20);
