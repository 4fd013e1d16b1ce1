import { InverterLinkScreen } from "@/app/inverter-link";
import { SavedDesignScreen } from "@/app/solar/saved-design";
import type { Schemas } from "@/lib/api/types";

export type SolarParams = {
  InverterLink: {
    supplyId: string;
    maker?: Schemas["SolarLinkState"]["maker"];
  };
  SolarDesign: { supplyId: string; design: Schemas["SolarDesign"] };
};

/** Route name to screen component. */
export const solarScreens = {
  InverterLink: InverterLinkScreen,
  SolarDesign: SavedDesignScreen,
};
