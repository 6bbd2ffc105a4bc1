import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { CloseButton, ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { PhotoField } from '../photos/PhotoField';
import { AmountField } from './AmountField';
import { BarcodeField } from './BarcodeField';
import { CategoryField } from './CategoryField';
import type { EditorSubject } from './editorSubject';
import { ExpiryFields } from './ExpiryFields';
import { FieldRow } from './FieldRow';
import { FormTextField } from './FormTextField';
import { LocationField } from './LocationField';
import { NameField } from './NameField';
import { QuantityField } from './QuantityField';
import { UnitField } from './UnitField';
import { useItemEditor } from './useItemEditor';

interface ItemEditorProps {
  subject: EditorSubject;
  isFromScanner: boolean;
  scannedBarcode: string | undefined;
}

export function ItemEditor({
  subject,
  isFromScanner,
  scannedBarcode,
}: ItemEditorProps) {
  const navigation = useRootNavigation();
  const { form, photos, setPhotos, submit, requestDelete } = useItemEditor(
    subject,
    scannedBarcode,
  );
  const isNew = subject.item === undefined;

  const header = (
    <ScreenHeader
      title={isNew ? 'Add item' : 'Edit item'}
      left={<CloseButton />}
      right={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label="Delete item"
            onPress={requestDelete}
          />
        )
      }
    />
  );
  const footer = (
    <>
      {isFromScanner && (
        <Button
          variant="secondary"
          icon="barcode-outline"
          label="Save and scan next"
          onPress={() => submit('previousScreen')}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Cancel"
          onPress={navigation.goBack}
        />
        <Button
          label="Save"
          onPress={() => submit(isFromScanner ? 'inventory' : 'previousScreen')}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen header={header} footer={footer}>
        <NameField autoFocus={subject.initialValues.name === ''} />
        <CategoryField />
        <FieldRow>
          <QuantityField />
          <UnitField />
        </FieldRow>
        <AmountField />
        <ExpiryFields />
        <LocationField />
        <PhotoField photos={photos} onChange={setPhotos} />
        <BarcodeField />
        <FormTextField
          name="notes"
          label="Notes"
          placeholder="Optional"
          multiline
        />
      </ScrollScreen>
    </FormProvider>
  );
}
