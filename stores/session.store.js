import { create } from 'zustand';

export const SIGNED_OUT_STATE = { token: null, driverId: null, wasExpired: false };

/** Written only by session.service.js. `wasExpired` is true after the server ended the session. */
export const useSessionStore = create(() => SIGNED_OUT_STATE);

/** Returns the ID of the signed-in driver, or null. */
export function getDriverId() {
  return useSessionStore.getState().driverId;
}
