import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { IconButton } from '@/components/IconButton';
import { useOverlays } from '@/components/overlay/useOverlays';
import { Screen } from '@/components/Screen';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { reportSaveFailure, showToast } from '@/components/toast';
import { formatCount } from '@/domain/formatting';
import { useAppStore } from '@/hooks/useAppStore';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import {
  importDrafts,
  undoImport,
  type Spreadsheet,
} from '@/store/spreadsheetImport';

import { createProgressOverlay } from '../components/createProgressOverlay';
import { ColumnSection } from './ColumnSection';
import { ImportFooter } from './ImportFooter';
import { ImportSummary } from './ImportSummary';
import { MatchQuestion } from './MatchQuestion';
import { NoticeSection } from './NoticeSection';
import { PreviewList } from './PreviewList';
import { QuestionSection } from './QuestionSection';
import { useImportPreview } from './useImportPreview';

interface ImportPreviewProps {
  spreadsheet: Spreadsheet;
  onChangeFile(): void;
  /** Must keep its identity between renders. */
  onFailure(error: unknown): void;
}

export function ImportPreview({
  spreadsheet,
  onChangeFile,
  onFailure,
}: ImportPreviewProps) {
  const store = useAppStore();
  const overlays = useOverlays();
  const navigation = useRootNavigation();
  const preview = useImportPreview(spreadsheet, onFailure);
  // Stays true after a successful import, so that a second tap adds nothing.
  const hasSubmitted = useRef(false);

  async function leavePreview(leave: () => void): Promise<void> {
    const canLeave =
      !preview.hasAnswers ||
      hasSubmitted.current ||
      (await overlays.confirm({
        icon: 'grid-outline',
        title: 'Discard this import?',
        message: 'Nothing has been saved, and your answers will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep going',
        isDestructive: true,
      }));
    if (canLeave) {
      leave();
    }
  }

  usePreventRemove(preview.hasAnswers, ({ data }) =>
    leavePreview(() => navigation.dispatch(data.action)),
  );

  async function submitImport(): Promise<void> {
    if (hasSubmitted.current) {
      return;
    }
    hasSubmitted.current = true;
    const progress = createProgressOverlay(overlays, {
      icon: 'grid-outline',
      title: 'Importing spreadsheet',
    });
    const drafts = preview.plan.rowsToImport.map(row => row.draft);
    try {
      const itemIds = await importDrafts(
        store,
        drafts,
        progress.report,
      ).finally(progress.close);
      showToast(`Imported ${formatCount(itemIds.length, 'item')}`, {
        label: 'Undo',
        onPress: () => undoImport(store, itemIds).catch(reportSaveFailure),
      });
      navigation.popTo('Tabs', { screen: 'Inventory', params: {} });
    } catch (error) {
      hasSubmitted.current = false;
      reportSaveFailure(error);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Import preview"
          left={<BackButton />}
          right={
            <IconButton
              icon="folder-open-outline"
              label="Choose another file"
              onPress={() => leavePreview(onChangeFile)}
            />
          }
        />
      }
      footer={<ImportFooter preview={preview} onImport={submitImport} />}
    >
      <PreviewList preview={preview}>
        <ImportSummary spreadsheet={spreadsheet} preview={preview} />
        <ColumnSection
          table={spreadsheet.table}
          mapping={preview.answers.mapping ?? preview.result.mapping}
          onChange={preview.changeMapping}
        />
        <QuestionSection preview={preview} />
        <MatchQuestion preview={preview} />
        <NoticeSection groups={preview.plan.noticeGroups} />
      </PreviewList>
    </Screen>
  );
}
