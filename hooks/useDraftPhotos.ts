// The editor's photos. New ones are scaled and stored one at a time; their rows wait for Save.
import { useRef, useState } from 'react';

import { NoSpaceError, UnreadableImageError } from '../device/errors';
import type { DraftPhoto } from '../inventory/figure';
import { useCollection } from './useCollection';
import { useServices } from './useServices';

function failureOf(error: unknown) {
  if (error instanceof NoSpaceError) return 'noSpace';
  return error instanceof UnreadableImageError ? 'unreadable' : 'failed';
}

interface State {
  list: DraftPhoto[];
  failures: ReturnType<typeof failureOf>[];
  /** How many of the latest batch are still to be scaled, and how many it had. */
  waiting: number;
  batch: number;
}

export function useDraftPhotos(initial: DraftPhoto[]) {
  const { pickers } = useServices();
  const collection = useCollection();
  const [state, setState] = useState<State>({ list: initial, failures: [], waiting: 0, batch: 0 });
  // Save reads the state after waiting for the queue, when its own render is out of date.
  const latest = useRef(state);
  const work = useRef({ queue: Promise.resolve(), held: [...initial], closed: false });

  function update(change: (now: State) => Partial<State>) {
    latest.current = { ...latest.current, ...change(latest.current) };
    setState(latest.current);
  }

  async function stage(uri: string) {
    if (work.current.closed) return;
    const photo = await collection.stagePhoto(uri);
    work.current.held.push(photo);
    update(({ list }) => ({ list: [...list, photo] }));
  }

  function add(uris: readonly string[]) {
    for (const uri of uris) {
      update(({ waiting, batch }) => ({
        waiting: waiting + 1,
        batch: waiting > 0 ? batch + 1 : 1,
      }));
      work.current.queue = work.current.queue
        .then(() => stage(uri))
        .catch((error: unknown) =>
          update(({ failures }) => ({ failures: [...failures, failureOf(error)] })),
        )
        .then(() => Promise.allSettled([pickers.releasePhoto(uri)]))
        .then(() => update(({ waiting }) => ({ waiting: waiting - 1 })));
    }
  }

  /** Removes the files that Save gave no row. If that fails, the next launch does it. */
  function close() {
    work.current.closed = true;
    const { queue, held } = work.current;
    void Promise.allSettled([queue.then(() => collection.discardPhotos(held))]);
  }

  return {
    ...state,
    add,
    close,
    change: (edit: (list: DraftPhoto[]) => DraftPhoto[]) =>
      update(({ list }) => ({ list: edit(list) })),
    clearFailures: () => update(() => ({ failures: [] })),
    now: () => latest.current,
    /** Waits until no photo is being scaled. */
    async settled() {
      while (latest.current.waiting > 0) await work.current.queue;
    },
  };
}

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;
