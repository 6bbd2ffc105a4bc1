import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';

import type { FailureText } from './failureText';

interface ImportStartProps {
  failure: FailureText | null;
  onChooseFile(): void;
}

export function ImportStart({ failure, onChooseFile }: ImportStartProps) {
  return (
    <ScrollScreen
      header={<ScreenHeader title="Import spreadsheet" left={<BackButton />} />}
      footer={
        <Button
          icon="folder-open-outline"
          label={failure ? 'Choose another file' : 'Choose a CSV file'}
          onPress={onChooseFile}
        />
      }
    >
      {failure ? (
        <EmptyState icon="alert-circle-outline" tone="danger" {...failure} />
      ) : (
        <EmptyState
          icon="grid-outline"
          title="Bring your list"
          message="One row for each item, with at least a name and a quantity. You see a preview before anything is saved."
        />
      )}
      <ListSection title="How to save as CSV">
        <ListRow title="Excel" subtitle="File › Save As › CSV UTF-8" />
        <ListRow title="Numbers" subtitle="File › Export To › CSV" />
        <ListRow
          title="Google Sheets"
          subtitle="File › Download › Comma-separated values"
        />
      </ListSection>
    </ScrollScreen>
  );
}
