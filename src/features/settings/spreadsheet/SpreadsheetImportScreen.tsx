import { useCallback, useState } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { useAppStore } from '@/hooks/useAppStore';
import { openSpreadsheet, type Spreadsheet } from '@/store/spreadsheetImport';

import { createProgressOverlay } from '../components/createProgressOverlay';
import { describeOpenFailure, type FailureText } from './failureText';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';

type ImportStep =
  | { name: 'start'; failure: FailureText | null; isOpening?: boolean }
  | { name: 'preview'; spreadsheet: Spreadsheet };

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
    setStep({ name: 'start', failure: null, isOpening: true });
    try {
      const spreadsheet = await openSpreadsheet(store, progress.report);
      setStep(
        spreadsheet
          ? { name: 'preview', spreadsheet }
          : { name: 'start', failure: null },
      );
    } catch (error) {
      showFailure(error);
    } finally {
      progress.close();
    }
  }

  return step.name === 'preview' ? (
    <ImportPreview
      spreadsheet={step.spreadsheet}
      onChangeFile={chooseFile}
      onFailure={showFailure}
    />
  ) : (
    <ImportStart
      failure={step.failure}
      isOpening={step.isOpening}
      onChooseFile={chooseFile}
    />
  );
}
