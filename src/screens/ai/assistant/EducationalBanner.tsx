import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { SHORT_DISCLAIMER } from '../../../domain/disclaimer';

export function EducationalBanner(): ReactElement {
  return <Notice icon="school" message={`Educational only. ${SHORT_DISCLAIMER}`} />;
}
