import dayjs from 'dayjs';

const MAX_MONTH_AXIS_DAYS = 366;
const MAX_DAY_AXIS_DAYS = 120;
const MIN_FOUR_LABEL_WIDTH = 290;

/**
 * Returns the functions that place a date and a value in a plot of `width` by `height`. The value
 * axis always includes zero, and `inset` keeps a stroke or a dot at its extremes inside the plot.
 */
export function createChartScale({ startDate, endDate, values, width, height, inset }) {
  const startTime = dayjs(startDate).valueOf();
  const duration = Math.max(dayjs(endDate).valueOf() - startTime, 1);
  const minValue = Math.min(0, ...values);
  const valueRange = Math.max(0, ...values) - minValue || 1;

  return {
    getX: (date) => inset + ((dayjs(date).valueOf() - startTime) / duration) * (width - 2 * inset),
    getY: (value) => height - inset - ((value - minValue) / valueRange) * (height - 2 * inset),
  };
}

function getAxisFormat(dayCount, width) {
  if (dayCount <= MAX_DAY_AXIS_DAYS)
    return { labelCount: Math.min(dayCount + 1, 3), format: 'D MMM' };
  if (dayCount <= MAX_MONTH_AXIS_DAYS) return { labelCount: 5, format: 'MMM' };
  return { labelCount: width < MIN_FOUR_LABEL_WIDTH ? 3 : 4, format: 'MMM YYYY' };
}

/** Returns evenly spaced labels from `startDate` to `endDate`, both included, to fit `width`. */
export function createDateLabels(startDate, endDate, width) {
  const dayCount = Math.max(dayjs(endDate).diff(startDate, 'day'), 1);
  const { labelCount, format } = getAxisFormat(dayCount, width);
  return Array.from({ length: labelCount }, (_, index) =>
    dayjs(startDate)
      .add(Math.round((dayCount * index) / (labelCount - 1)), 'day')
      .format(format),
  );
}
