const AXIS_LABEL_COUNTS = [4, 3, 5, 6];

/** One value for every year, linear between the `years` that `values` belong to. */
export function interpolateYearly(years: readonly number[], values: readonly number[]): number[] {
  return years.flatMap((year, index) => {
    const value = values[index] ?? 0;
    const yearCount = (years[index + 1] ?? year + 1) - year;
    const yearlyChange = ((values[index + 1] ?? value) - value) / yearCount;
    return Array.from({ length: yearCount }, (_, offset) => value + offset * yearlyChange);
  });
}

/** Evenly spaced years, preferring a count for which every label falls on a whole year. */
export function listAxisYears(firstYear: number, lastYear: number): string[] {
  const yearCount = lastYear - firstYear;
  const labelCount =
    AXIS_LABEL_COUNTS.find((count) => yearCount % (count - 1) === 0) ?? Math.min(yearCount + 1, 3);
  return Array.from({ length: labelCount }, (_, index) =>
    String(Math.round(firstYear + (index * yearCount) / (labelCount - 1))),
  );
}
