import { createEmitter } from './emitter';

/** Assign `permission`, or `promptAnswer` for what the driver answers to the system's prompt. */
export function createFakePushGateway({ permission = 'granted' }) {
  const emitter = createEmitter();
  let launchTap = null;

  const gateway = {
    getPermission: async () => gateway.permission,

    async register() {
      if (gateway.permission === 'undetermined') gateway.permission = gateway.promptAnswer;
      return gateway.permission === 'granted' ? gateway.token : null;
    },

    onMessage(listener) {
      if (launchTap) listener(launchTap);
      launchTap = null;
      return emitter.subscribe(listener);
    },

    async dismissAll() {
      launchTap = null;
    },

    permission,
    promptAnswer: 'granted',
    token: `fake-push-token-${Math.random().toString(36).slice(2)}`,

    /** Delivers a claim, budget or reminder notification with `data` while the app is open. */
    emitMessage: (data) => emitter.emit({ data, isTapped: false }),

    /** Taps a notification. With nothing listening, it is the tap that launches the app. */
    emitTap(data) {
      if (emitter.hasListeners()) emitter.emit({ data, isTapped: true });
      else launchTap = { data, isTapped: true };
    },
  };
  return gateway;
}
