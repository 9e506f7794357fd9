import EventEmitter from 'eventemitter3';
import type { Unsubscribe } from '../types/tasks';

/** Lets any number of listeners share a native object's single listener. */
export function shareNativeListener(
  setNativeListener: (listener: () => void) => void,
): (listener: () => void) => Unsubscribe {
  const emitter = new EventEmitter<{ event: [] }>();
  setNativeListener(() => {
    emitter.emit('event');
  });
  return (listener) => {
    emitter.on('event', listener);
    return () => {
      emitter.off('event', listener);
    };
  };
}
