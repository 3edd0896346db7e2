export const MINUS_SIGN = '−';

export function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Inserts a comma between each group of three in `digits`. */
export function groupThousands(digits) {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a number rounded to an integer: "19,988". */
export function formatInteger(value) {
  const magnitude = Math.round(Math.abs(value));
  return `${value < 0 && magnitude > 0 ? MINUS_SIGN : ''}${groupThousands(String(magnitude))}`;
}

/** Formats a distance: "19,988 km". */
export function formatKilometres(value) {
  return `${formatInteger(value)} km`;
}

/** Parses typed whole kilometres ("20150", "20,150", "20 150"), or returns null. */
export function parseKilometres(text) {
  const trimmedText = text.trim();
  if (!/^(\d+|\d{1,3}([,\s]\d{3})+)$/.test(trimmedText)) return null;
  return Number(trimmedText.replace(/\D/g, ''));
}

/** Formats a count with its noun: "1 claim", "2 claims". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
