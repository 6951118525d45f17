import { useMutation, useQueryClient } from '@tanstack/react-query';

import { eraseEverything } from '@/device/device';

import { useDevice } from './device';

export interface Erasure {
  erasing: boolean;
  /** The last try could not reach the server, and erased nothing. */
  failed: boolean;
  erase(onErased: () => void): void;
}

/** Erases all that the server and the phone hold about the user. */
export function useErasure(): Erasure {
  const device = useDevice();
  const client = useQueryClient();
  const { mutate, isPending, data } = useMutation({
    async mutationFn() {
      const erased = await eraseEverything(device);
      if (erased) client.removeQueries();
      return erased;
    },
  });
  return {
    erasing: isPending,
    failed: data === false,
    erase: (onErased) => mutate(undefined, { onSuccess: (erased) => erased && onErased() }),
  };
}
