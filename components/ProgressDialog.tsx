// Shows a long job's progress with a way to cancel it, and afterwards its failure if it had one.
import { useTranslation } from 'react-i18next';

import type { Job } from '../hooks/useJob';
import { ProgressBar } from './Bar';
import { Button } from './Button';
import { Callout } from './Callout';
import { Dialog } from './Dialog';

export function ProgressDialog({ job }: { job: Job }) {
  const { t } = useTranslation();
  if (!job.failure && job.fraction === null) return null;
  return job.failure ? (
    <Dialog title={t(`job.${job.kind}.failed`)} onClose={job.dismiss}>
      <Callout hue="red" text={job.failure} />
      <Button look="quiet" label={t('common.close')} onPress={job.dismiss} />
    </Dialog>
  ) : (
    <Dialog title={t(`job.${job.kind}.running`)} text={t('job.keepOpen')} onClose={job.cancel}>
      <ProgressBar label={t(`job.${job.kind}.running`)} fraction={job.fraction ?? 0} />
      <Button look="quiet" label={t('common.cancel')} onPress={job.cancel} />
    </Dialog>
  );
}
