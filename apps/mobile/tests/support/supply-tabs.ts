import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "./render-app";

const CHART_WIDTH = 326;

export async function openSupplyTab(tabName, routes) {
  const app = await renderApp({ routes });
  await pressControl(/Casa/);
  await pressControl(tabName, "tab");
  return app;
}

/** Gives every chart its width, as the native layout pass does. */
export async function layOutCharts() {
  for (const chart of await screen.findAllByRole("img")) {
    fireEvent(chart, "layout", {
      nativeEvent: { layout: { width: CHART_WIDTH } },
    });
  }
}

export async function touchChart(name, locationX) {
  await layOutCharts();
  fireEvent(screen.getByRole("img", { name }), "responderRelease", {
    nativeEvent: { locationX, locationY: 50 },
  });
}

export function countSvgElements() {
  return screen.root.findAll(node => String(node.type).startsWith("RNSVG"))
    .length;
}
