// The secure store. It outlives a reinstall on iOS, so the lock setting stays with the session.
export const SESSION_KEY = 'session.v1';
export const UNREVOKED_TOKENS_KEY = 'unrevoked-tokens.v1';
export const getLockSettingKey = (driverId) => `lock.v1.${driverId}`;

// AsyncStorage.
export const PUSH_PROMPT_DISMISSED_KEY = 'push-prompt-dismissed';
export const getQueryCacheKey = (driverId) => `query-cache.${driverId}`;
export const getSelectedLeaseKey = (driverId) => `selected-lease.${driverId}`;
export const getQueueKey = (driverId) => `queue.${driverId}`;
export const getClaimDraftKey = (driverId) => `claim-draft.v1.${driverId}`;
