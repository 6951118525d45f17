import { useMutation, useQueryClient } from '@tanstack/react-query';

import { eraseEverything } from '@/device/device';

import { useDevice } from './device';

export interface Erasure {
  erasing: boolean;
  /** `erased` is false, and nothing is gone, when the server could not be reached. */
  erase(onDone: (erased: boolean) => void): void;
}

/** Erases all that the server and the phone hold about the user. */
export function useErasure(): Erasure {
  const device = useDevice();
  const client = useQueryClient();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const erased = await eraseEverything(device);
      if (erased) client.removeQueries();
      return erased;
    },
  });
  return {
    erasing: isPending,
    erase: (onDone) => mutate(undefined, { onSuccess: onDone }),
  };
}
