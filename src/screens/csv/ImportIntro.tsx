import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';

interface ImportIntroProps {
  title: string;
  onChooseFile(): void;
}

export function ImportIntro({ title, onChooseFile }: ImportIntroProps): ReactElement {
  return (
    <Screen
      title={title}
      footer={
        <Button label="Choose a file" icon="folder-open" variant="primary" onPress={onChooseFile} />
      }
    >
      <EmptyState
        icon="download"
        title="Bring your history"
        message="You see what the file holds before anything is added."
      />
      <ListCard label="Works with">
        <ListRow
          icon="body"
          title="Shotsy"
          subtitle="Doses, sites, weights, side effects and daily nutrition"
        />
        <ListRow
          icon="scale"
          tone="water"
          title="Scales and spreadsheets"
          subtitle="Any CSV file with a date and a weight column"
        />
        <ListRow icon="book" tone="sleep" title="Ampoule" subtitle="Your dose and weight exports" />
      </ListCard>
      <Notice
        icon="shield-checkmark"
        message="The file is read on your phone. Your stock stays as it is, and nothing is added twice."
      />
    </Screen>
  );
}
