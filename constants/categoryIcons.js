// Providers name their own categories, so the icon comes from keywords. The first match wins.
const ICON_RULES = [
  [/fuel|petrol|diesel/i, 'water-outline'],
  [/charg|electric/i, 'flash-outline'],
  [/servic|mainten|repair/i, 'construct-outline'],
  [/tyre/i, 'disc-outline'],
  [/insur/i, 'shield-checkmark-outline'],
  [/rego|regist/i, 'car-outline'],
  [/wash|clean/i, 'sparkles-outline'],
  [/roadside/i, 'help-buoy-outline'],
];

/** Returns the Ionicons name for a budget category. */
export function getCategoryIcon(categoryName) {
  return ICON_RULES.find(([pattern]) => pattern.test(categoryName))?.[1] ?? 'wallet-outline';
}
