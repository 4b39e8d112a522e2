import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SheetPanel } from '../../components/overlays/SheetPanel';
import { Row, Stack } from '../../components/Stack';
import { useServices } from '../../hooks/useServices';
import { useUrlOpener } from '../premium/useUrlOpener';

const FACTS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'camera',
    title: 'The meal photo that you pick',
    detail: 'Made smaller, with its location and other metadata removed.',
  },
  {
    icon: 'chatbubbles',
    title: 'The question that you ask',
    detail: 'With the latest messages of that conversation.',
  },
  {
    icon: 'lock-closed',
    title: 'Nothing else',
    detail: 'No journal entries. Your sign-in goes only to our server, to check your subscription.',
  },
];

export function ConsentSheet({ onClose }: { onClose(isAllowed: boolean): void }): ReactElement {
  const { privacyUrl } = useServices().legalLinks;
  const openUrl = useUrlOpener();
  return (
    <SheetPanel title="What gets sent" onClose={() => onClose(false)}>
      <AppText color="secondary">
        The scanner and the assistant use an outside AI service. Our server passes it only the
        following, and keeps no copy.
      </AppText>
      {FACTS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconTile icon={icon} />
          <Stack gap="none" isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          </Stack>
        </Row>
      ))}
      <AppText variant="caption" color="muted">
        You can turn this off in Settings at any time.
      </AppText>
      <Button label="Allow and continue" variant="primary" onPress={() => onClose(true)} />
      <Row gap="none" justify="center" isWrapping>
        <Button label="Not now" variant="plain" isCompact onPress={() => onClose(false)} />
        {privacyUrl ? (
          <Button
            label="Privacy policy"
            variant="plain"
            isCompact
            onPress={() => openUrl(privacyUrl)}
          />
        ) : null}
      </Row>
    </SheetPanel>
  );
}
