import { createChartScale, createDateLabels } from './chartScale';

function createScale(values) {
  const dates = { startDate: '2027-01-01', endDate: '2027-01-11' };
  return createChartScale({ ...dates, values, width: 110, height: 110, inset: 5 });
}

describe('createChartScale', () => {
  test('spreads the dates across the width inside the inset', () => {
    const { getX } = createScale([100]);

    expect(['2027-01-01', '2027-01-06', '2027-01-11'].map(getX)).toEqual([5, 55, 105]);
  });

  test('starts the value axis at zero', () => {
    const { getY } = createScale([50, 100]);

    expect([0, 50, 100].map(getY)).toEqual([105, 55, 5]);
  });

  test('extends the value axis below zero for a negative value', () => {
    const { getY } = createScale([300, -100]);

    expect([-100, 0, 300].map(getY)).toEqual([105, 80, 5]);
  });

  test('puts zero at the bottom when every value is zero', () => {
    expect(createScale([0, 0]).getY(0)).toBe(105);
  });
});

describe('createDateLabels', () => {
  test.each([
    ['2026-11-10', '2026-11-11', ['10 Nov', '11 Nov']],
    ['2026-11-10', '2026-11-30', ['10 Nov', '20 Nov', '30 Nov']],
    ['2026-11-10', '2027-11-10', ['Nov', 'Feb', 'May', 'Aug', 'Nov']],
    ['2025-11-10', '2028-11-10', ['Nov 2025', 'Nov 2026', 'Nov 2027', 'Nov 2028']],
  ])('labels %s to %s', (startDate, endDate, expectedLabels) => {
    expect(createDateLabels(startDate, endDate, 320)).toEqual(expectedLabels);
  });

  test('a narrow chart has one label fewer', () => {
    const expectedLabels = ['Nov 2025', 'May 2027', 'Nov 2028'];

    expect(createDateLabels('2025-11-10', '2028-11-10', 250)).toEqual(expectedLabels);
  });
});
