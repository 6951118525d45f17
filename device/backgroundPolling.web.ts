import type * as Native from './backgroundPolling';

/** A closed page cannot run anything. An open one goes on polling while hidden. */
export const setBackgroundPolling: typeof Native.setBackgroundPolling = async () => {};
