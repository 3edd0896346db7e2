import { describeOutlook, describePace } from './kilometreOutlook';

const LEASE = { end_date: '2028-11-10', is_closed: false };
const SUMMARY = { driven_km: 19988, projected_annual_km: 17126, term_allowance_km: 45000 };

test.each([
  [6378, "At this pace you'll finish in Nov 2028 about 6,378 km over your 45,000 km allowance."],
  [-900, "At this pace you'll finish in Nov 2028 about 900 km under your 45,000 km allowance."],
  [0, "At this pace you'll finish in Nov 2028 right on your 45,000 km allowance."],
  [null, "At this pace you'd drive about 17,126 km a year."],
])('a projected difference of %j km reads %j', (differenceKm, expectedSentence) => {
  const summary = { ...SUMMARY, projected_term_difference_km: differenceKm };

  expect(describeOutlook(summary, LEASE)).toBe(expectedSentence);
});

test('a closed lease has no projection', () => {
  expect(describeOutlook(SUMMARY, { ...LEASE, is_closed: true })).toBe(
    'This lease has ended. Its allowance was 45,000 km.',
  );
});

test.each([
  [2481, '2,481 km over pace'],
  [-310, '310 km under pace'],
  [0, 'On pace'],
])('a difference of %j km is labelled %j', (differenceKm, expectedLabel) => {
  expect(describePace(differenceKm).label).toBe(expectedLabel);
});
