import { useCallback, useState } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { useAppStore } from '@/hooks/useAppStore';
import { openSpreadsheet, type Spreadsheet } from '@/store/spreadsheetImport';

import { createProgressOverlay } from '../components/createProgressOverlay';
import { describeOpenFailure, type FailureText } from './failureText';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';

type ImportStep =
  | { name: 'start'; failure: FailureText | null }
  | { name: 'preview'; spreadsheet: Spreadsheet; key: string };

export function SpreadsheetImportScreen() {
  const store = useAppStore();
  const overlays = useOverlays();
  const [step, setStep] = useState<ImportStep>({
    name: 'start',
    failure: null,
  });

  const showFailure = useCallback(
    (error: unknown) =>
      setStep({ name: 'start', failure: describeOpenFailure(error) }),
    [],
  );

  async function chooseFile(): Promise<void> {
    const progress = createProgressOverlay(overlays, {
      icon: 'grid-outline',
      title: 'Reading spreadsheet',
    });
    progress.report('opening');
    try {
      const spreadsheet = await openSpreadsheet(store, progress.report);
      if (spreadsheet !== null) {
        // A new key discards the answers given for the previous file.
        setStep({
          name: 'preview',
          spreadsheet,
          key: store.services.createId(),
        });
      }
    } catch (error) {
      showFailure(error);
    } finally {
      progress.close();
    }
  }

  return step.name === 'preview' ? (
    <ImportPreview
      key={step.key}
      spreadsheet={step.spreadsheet}
      onChangeFile={chooseFile}
      onFailure={showFailure}
    />
  ) : (
    <ImportStart failure={step.failure} onChooseFile={chooseFile} />
  );
}
