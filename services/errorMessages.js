export const NOT_OFFERED_MESSAGE = 'Not offered by your provider.';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

/** The driver's words for each error code. */
const MESSAGES = {
  // Any request.
  network: "We couldn't reach Novalane. Check your connection and try again.",
  unauthorized: 'Please sign in again.',
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  feature_off: NOT_OFFERED_MESSAGE,
  not_found: "We couldn't find this. Your provider may have removed it.",
  invalid_request: "Some of these details aren't valid. Check them and try again.",
  lease_closed: "This lease has ended, so it can't be changed.",

  // Sign-in.
  no_lease: 'No lease found for this email. Ask your provider to check the email they hold.',
  invalid_email: 'Enter an email like name@example.com.',
  wrong_code: "That code isn't right, or it has expired. Check it or ask for a new one.",
  mail_unavailable: "We couldn't send the email. Try again in a minute.",
  identity_refused: "We couldn't confirm that account. Try again, or sign in with your email.",
  link_expired: 'That took too long. Please start signing in again.',
  identity_provider_not_configured: "That sign-in option isn't set up. Use your email instead.",

  // Budget change requests.
  request_pending: 'You already have a request waiting for this budget.',
  budget_out_of_range: 'Enter an amount from $0 to $100,000.',
  budget_unchanged: "Enter an amount that's different from your current budget.",

  // Claims.
  too_large: 'This photo is too large. Take it again.',
  unsupported_media_type: "We couldn't open this photo. Take it again, or choose another.",
  unknown_image: "The photo didn't arrive. Add it again.",
  amount_out_of_range: 'Enter an amount from $0.01 to $10,000.',
  receipt_date_in_future: "The receipt date can't be in the future.",
  receipt_date_too_old: "Receipts more than 12 months old can't be claimed.",
  claim_state_conflict: 'Your provider has already made a decision on this claim.',

  photo_missing: 'The photo is no longer on this phone. Add it again.',
  photo_unavailable: "We couldn't use that photo. Try again, or choose another.",

  // The offline queue.
  queue_save_failed: "We couldn't save this on your phone. Free up some space and try again.",
  queue_unreadable:
    "We can't open the unsent claims and readings on this phone. Update Novalane, or sign out to delete them.",

  // Home charging.
  home_charging_unavailable: "Home charging claims aren't available for this lease.",
  distance_already_claimed: "You've already claimed some of this distance. Choose later readings.",
  invalid_reading_range: 'Choose an end reading that is higher than the start reading.',
  no_charging_rate: 'Your provider has no charging rate for these dates.',

  // Odometer readings.
  reading_below_previous: "This is lower than your previous reading. Check the car's odometer.",
  reading_above_next: 'This is higher than a later reading. Check the number and the date.',
  reading_exceeds_daily_limit: "That's more than 5,000 km a day since your previous reading.",
  reading_date_in_future: "The date can't be in the future.",
  reading_date_before_start: "The date can't be before your lease started.",
  reading_not_latest: 'Only your latest reading can be changed.',
  reading_claimed: "A home charging claim uses this reading, so it can't be changed.",
  start_reading_fixed: "Your provider recorded the reading for this date, so it can't be changed.",
};

/** Returns what to tell the driver about `error`, which is anything with a `code`. */
export function getErrorMessage(error) {
  return MESSAGES[error?.code] ?? FALLBACK_MESSAGE;
}
