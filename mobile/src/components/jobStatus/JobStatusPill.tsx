import type { JobStatus } from '@service-tracking/domain/jobs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../common';
import { JOB_STATUS_LOOKS } from './jobStatusLook';

export function JobStatusPill({ status }: { status: JobStatus }): ReactElement {
  const { t } = useTranslation('jobStatus');
  return <Pill label={t(status)} {...JOB_STATUS_LOOKS[status]} />;
}
