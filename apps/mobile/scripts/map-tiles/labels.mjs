import { intersectsBox, towns } from "./geography.mjs";

const MIN_DISTRICT_ZOOM = 11;
const CITY_POPULATION = 100_000;
const CHARACTER_WIDTH_EM = 0.58;
const LABEL_MARGIN = 9;

/** Lays out a level's town names, largest town first, omitting those that would overlap. */
export function layOutLabels({ zoom, minLabelPopulation }) {
  const labels = [];
  for (const town of towns) {
    if (town.population < minLabelPopulation) break;
    if (town.isDistrict && zoom < MIN_DISTRICT_ZOOM) continue;
    const label = createLabel(town, zoom);
    if (!labels.some(other => intersectsBox(other.box, label.box)))
      labels.push(label);
  }
  return labels;
}

function createLabel(town, zoom) {
  const isCity = town.population >= CITY_POPULATION && !town.isDistrict;
  const fontSize = isCity ? 11.5 : 9.5;
  const x = Math.round(town.x * 2 ** zoom);
  const y = Math.round(town.y * 2 ** zoom);
  const halfWidth =
    (town.name.length * fontSize * CHARACTER_WIDTH_EM) / 2 + LABEL_MARGIN;
  const halfHeight = fontSize / 2 + LABEL_MARGIN;
  const box = {
    left: x - halfWidth,
    top: y - halfHeight,
    right: x + halfWidth,
    bottom: y + halfHeight,
  };
  return {
    text: town.name,
    x,
    y,
    fontSize,
    fontWeight: isCity ? 600 : 500,
    box,
  };
}
