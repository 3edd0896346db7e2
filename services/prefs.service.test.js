import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { api } from './api';
import { usePrefsQuery, useSetPrefMutation } from './prefs.service';
import { queryClient } from './queryClient';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

function renderPrefs() {
  queryClient.setQueryData(['prefs', '/prefs', {}], { claims: true });
  const usePrefs = () => ({ prefs: usePrefsQuery().data, setPref: useSetPrefMutation() });
  return renderHook(usePrefs, { wrapper }).result;
}

/** Calls the mutation once for each of `values`, before any save has finished. */
function setClaimsPref(result, ...values) {
  return act(async () =>
    values.forEach((isOn) => result.current.setPref.mutate({ name: 'claims', isOn })),
  );
}

afterEach(() => {
  jest.restoreAllMocks();
  queryClient.clear();
});

test('a change shows while it is being saved', async () => {
  jest.spyOn(api, 'put').mockReturnValue(new Promise(() => {}));
  const result = renderPrefs();

  await setClaimsPref(result, false);

  await waitFor(() => expect(result.current.prefs).toEqual({ claims: false }));
});

test('of two saved changes, the last one stays', async () => {
  jest.spyOn(api, 'put').mockImplementation(async (_path, changes) => ({ data: changes }));
  const result = renderPrefs();

  await setClaimsPref(result, true, false);
  await waitFor(() => expect(result.current.setPref.isSuccess).toBe(true));

  expect(result.current.prefs).toEqual({ claims: false });
});

test("two failed changes leave the server's value", async () => {
  jest.spyOn(api, 'put').mockRejectedValue(new Error('timeout'));
  const result = renderPrefs();

  await setClaimsPref(result, false, true);
  await waitFor(() => expect(result.current.setPref.isError).toBe(true));

  expect(result.current.prefs).toEqual({ claims: true });
});
