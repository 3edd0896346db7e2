import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getErrorMessage } from './errorMessages';

function listDriverErrorCodes() {
  const contract = readFileSync(path.join(__dirname, '../server/api/openapi.yaml'), 'utf8');
  const driverPaths = contract.slice(contract.indexOf('\npaths:'), contract.indexOf('\n  /feed/'));
  const errorLists = driverPaths.match(/Errors:[^.]+/g).join();
  return [...new Set(errorLists.match(/(?<=`)[a-z_]+(?=`)/g))];
}

test.each(listDriverErrorCodes())('the documented code %s has words of its own', (code) => {
  expect(getErrorMessage({ code })).not.toBe(getErrorMessage({ code: 'unknown' }));
});

test('an error without a code never shows its technical message', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
