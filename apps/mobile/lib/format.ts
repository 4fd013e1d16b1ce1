import { type Language, useLanguage } from "@/lib/i18n";

const NO_BREAK_SPACE = "\u00a0";
const DATE_STYLES = {
  full: { day: "numeric", month: "short", year: "numeric" },
  numeric: { day: "2-digit", month: "2-digit", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  weekdayDate: {
    weekday: "short",
    day: "numeric",
    month: "short",
    year: "numeric",
  },
  monthYear: { month: "long", year: "numeric" },
  shortMonthYear: { month: "short", year: "numeric" },
  month: { month: "long" },
  weekday: { weekday: "long" },
  monthInitial: { month: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats numbers and dates for one locale. A unit never wraps away from its number. */
export class Formatter {
  // Constructing an Intl formatter is slow on Hermes.
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();

  constructor(private readonly locale: string) {}

  formatNumber(value: number, maxDecimals = 0): string {
    return this.applyFormat(value, { maximumFractionDigits: maxDecimals });
  }

  formatEuros(amount: number, decimals = 0): string {
    return this.formatCurrency(amount, decimals, decimals);
  }

  formatUnitPrice(price: number): string {
    return this.formatCurrency(price, 3, 6);
  }

  formatQuantity(value: number, unit: string, maxDecimals = 0): string {
    return `${this.formatNumber(value, maxDecimals)}${NO_BREAK_SPACE}${unit}`;
  }

  /** Keeps trailing zeros, so that a column of readings lines up. */
  formatReading(energyKwh: number): string {
    const digits = { minimumFractionDigits: 3, maximumFractionDigits: 3 };
    return `${this.applyFormat(energyKwh, digits)}${NO_BREAK_SPACE}kWh`;
  }

  formatPower(powerKw: number): string {
    return this.formatQuantity(powerKw, "kW", 3);
  }

  formatPercent(percent: number): string {
    return this.applyFormat(percent / 100, {
      style: "percent",
      maximumFractionDigits: 2,
    });
  }

  /** Formats a value as the initial text of a decimal field. */
  formatInput(value: number | null | undefined, minDecimals = 0): string {
    if (value === null || value === undefined) return "";
    return this.applyFormat(value, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: 8,
      useGrouping: false,
    });
  }

  /** Formats the calendar date written in `isoDate`, whatever the phone's time zone. */
  formatDate(
    isoDate: string,
    style: keyof typeof DATE_STYLES = "full",
  ): string {
    const options = { ...DATE_STYLES[style], timeZone: "UTC" };
    return new Date(isoDate.slice(0, 10)).toLocaleDateString(
      this.locale,
      options,
    );
  }

  /** Formats an instant in the phone's time zone. */
  formatDateTime(isoInstant: string): string {
    return new Date(isoInstant).toLocaleString(this.locale, {
      ...DATE_STYLES.full,
      hour: "2-digit",
      minute: "2-digit",
    });
  }

  /** `weekday` 1 is Monday, as was 1 January 2024. */
  formatWeekday(weekday: number): string {
    return this.formatDate(`2024-01-0${weekday}`, "weekday");
  }

  formatMonth(month: number): string {
    return this.formatDate(
      `2024-${String(month).padStart(2, "0")}-01`,
      "month",
    );
  }

  private formatCurrency(
    amount: number,
    minDecimals: number,
    maxDecimals: number,
  ): string {
    return this.applyFormat(amount, {
      style: "currency",
      currency: "EUR",
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    });
  }

  private applyFormat(
    value: number,
    options: Intl.NumberFormatOptions,
  ): string {
    const key = JSON.stringify(options);
    const numberFormat =
      this.numberFormats.get(key) ??
      new Intl.NumberFormat(this.locale, options);
    this.numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }
}

const formatters: Record<Language, Formatter> = {
  es: new Formatter("es-ES"),
  en: new Formatter("en-GB"),
};

export function useFormatter(): Formatter {
  return formatters[useLanguage()];
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
