import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/lists/ListCard';
import { ModuleCard } from '../../components/ModuleCard';
import { Screen } from '../../components/screen/Screen';
import { Row, Stack } from '../../components/Stack';
import { SPACING } from '../../theme/layout';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from './privacyFacts';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <ModuleCard label="In short" icon="shield-checkmark">
        <AppText variant="bodyStrong">{PRIVACY_SUMMARY}</AppText>
      </ModuleCard>
      {PRIVACY_SECTIONS.map(({ title: sectionTitle, tone, facts }) => (
        <ListCard key={sectionTitle} label={sectionTitle}>
          {facts.map(({ icon, title, text }) => (
            <Row
              key={title}
              gap="md"
              align="flex-start"
              accessible
              style={{ paddingVertical: SPACING.md }}
            >
              <IconTile icon={icon} tone={tone} />
              <Stack gap="none" isFlexible>
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="caption" color="secondary">
                  {text}
                </AppText>
              </Stack>
            </Row>
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}
