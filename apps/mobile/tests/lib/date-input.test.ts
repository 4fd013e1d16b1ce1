import { insertDateSlashes, parseDateInput } from "@/lib/date-input";

test.each(["01/02/2026", "1/2/2026", "01-02-2026", "01022026"])(
  "%s is 1 February",
  text => {
    expect(parseDateInput(text)).toBe("2026-02-01");
  },
);

test.each(["", "31/02/2026", "01/13/2026", "01/02/26"])(
  "'%s' is not a date",
  text => {
    expect(parseDateInput(text)).toBeNull();
  },
);

test("typing digits adds the slashes", () => {
  const typed = [..."30112026"].reduce((text, digit) =>
    insertDateSlashes(text + digit),
  );

  expect(typed).toBe("30/11/2026");
});
