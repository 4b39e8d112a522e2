import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { SHORT_DISCLAIMER } from '../../domain/disclaimer';

export function CorrelationNote(): ReactElement {
  return (
    <Row>
      <Icon name="information-circle" size={18} color="accent" />
      <AppText variant="caption" color="secondary">
        {`This shows correlation, not cause. ${SHORT_DISCLAIMER}`}
      </AppText>
    </Row>
  );
}
