import { QueryObserver } from '@tanstack/react-query';

import { invalidateTopics, queryClient } from './queryClient';

test('a change during the first fetch is not lost to its older reply', async () => {
  const firstReply = new Promise((resolve) => setTimeout(resolve, 10, 'submitted'));
  const queryFn = jest.fn().mockReturnValueOnce(firstReply).mockResolvedValue('approved');
  const observer = new QueryObserver(queryClient, { queryKey: ['claims'], queryFn });
  const unsubscribe = observer.subscribe(() => {});

  await Promise.all([invalidateTopics('claims'), firstReply]);
  unsubscribe();

  expect(queryClient.getQueryData(['claims'])).toBe('approved');
});
