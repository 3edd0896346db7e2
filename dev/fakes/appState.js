import { createEmitter } from './emitter';

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setStatus: emit };
}
