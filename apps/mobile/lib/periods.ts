import type { ColorToken } from "@/lib/theme/colors";

/** In the order of the API's period indexes. */
export const PERIODS = ["p1", "p2", "p3"] as const;

export const EXPORT_COLOR: ColorToken = "grid";
