import { createStore, type StoreApi } from 'zustand';
import { MS_PER_MINUTE } from '../domain/time/localDate';
import { toTimestamp, type Timestamp } from '../domain/time/timestamp';
import type { Clock, Lifecycle } from '../services/coreServices';

export type TimeStore = StoreApi<Timestamp>;

export function readTimestamp(clock: Clock): Timestamp {
  return toTimestamp(clock.getTime(), clock.getTimeZone());
}

export function createTimeStore(clock: Clock): TimeStore {
  return createStore(() => readTimestamp(clock));
}

/** Updates `store` on each new minute and on foreground, until the returned function is called. */
export function startTimeUpdates(store: TimeStore, clock: Clock, lifecycle: Lifecycle): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleUpdate(): void {
    timer = setTimeout(updateTime, MS_PER_MINUTE - (clock.getTime() % MS_PER_MINUTE));
  }

  function updateTime(): void {
    clearTimeout(timer);
    store.setState(readTimestamp(clock));
    scheduleUpdate();
  }

  scheduleUpdate();
  const unsubscribe = lifecycle.subscribe((state) => {
    if (state === 'active') updateTime();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
