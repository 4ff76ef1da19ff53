// Runs an import, export, backup or restore, following the progress of its long steps.
import { useRef, useState } from 'react';

import type { Task } from '../inventory/task';
import { useAction } from './useAction';

type JobKind = 'read' | 'import' | 'export' | 'backup' | 'check' | 'restore';

/** Shows progress and Cancel for as long as the step runs. */
export type Track = <Result>(step: (task: Task) => Promise<Result>) => Promise<Result>;

export function useJob() {
  const action = useAction();
  const controller = useRef<AbortController>(null);
  const [kind, setKind] = useState<JobKind>('read');
  const [fraction, setFraction] = useState<number | null>(null);

  const track: Track = (step) => {
    controller.current = new AbortController();
    setFraction(0);
    return step({
      signal: controller.current.signal,
      onProgress: (done) => setFraction(Math.floor(done * 50) / 50),
    }).finally(() => setFraction(null));
  };

  return {
    kind,
    fraction,
    failure: action.failure,
    dismiss: action.dismiss,
    cancel: () => controller.current?.abort(),
    run: (next: JobKind, work: (track: Track) => Promise<unknown>) =>
      action.run(() => {
        setKind(next);
        return work(track);
      }),
  };
}

export type Job = ReturnType<typeof useJob>;
