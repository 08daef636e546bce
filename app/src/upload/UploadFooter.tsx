import { getItem, sum } from '@tactus/core';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { Button } from '../components/Button';
import { formatCount } from '../components/format';
import { Notice } from '../components/Notice';
import { ProgressBar } from '../components/ProgressBar';
import { useCloseScreen } from '../navigation/useCloseScreen';
import { findFormError } from './formValidation';
import type { NamedSheet } from './outputs';
import type { UploadItem } from './uploadQueue';

interface UploadFooterProps {
  items: UploadItem[];
  pieceSheets: NamedSheet[];
  onUpload: () => void;
}

/** Formats one item as its file name, and several as "3 files". */
function formatItems(items: UploadItem[]): string {
  return items.length === 1 ? getItem(items, 0).file.name : formatCount(items.length, 'file');
}

export function UploadFooter({ items, pieceSheets, onUpload }: UploadFooterProps) {
  const closeScreen = useCloseScreen();
  const [isValidated, setIsValidated] = useState(false);
  const listItems = (...statuses: UploadItem['status'][]) =>
    items.filter((item) => statuses.includes(item.status));

  if (listItems('inspecting').length > 0) return <Button label="Reading files…" isBusy onPress={onUpload} />;
  if (listItems('uploading', 'finalizing').length > 0) {
    const startedItems = listItems('uploading', 'finalizing', 'uploaded');
    const fraction = sum(startedItems.map((item) => item.progress)) / startedItems.length;
    return (
      <>
        <ProgressBar label="All uploads" fraction={fraction} />
        <Button
          label={`Uploaded ${listItems('uploaded').length} of ${startedItems.length}`}
          isBusy
          onPress={onUpload}
        />
      </>
    );
  }
  const refusedItems = listItems('refused');
  const refusalNotice = refusedItems.length > 0 && items.length > 1 && (
    <Notice tone="warning" message={`${formatItems(refusedItems)} can't be uploaded.`} />
  );
  const editedItems = listItems('editing');
  if (editedItems.length === 0) {
    return (
      <>
        {refusalNotice}
        <Button label="Done" variant="secondary" onPress={closeScreen} />
      </>
    );
  }

  const formError = findFormError(items, pieceSheets);
  const failedItems = editedItems.filter((item) => item.error);
  const uploadLabel = editedItems.length === 1 ? 'Upload' : `Upload ${editedItems.length} files`;

  function submitForm(): void {
    setIsValidated(true);
    if (formError === undefined) onUpload();
  }

  return (
    <>
      {isValidated && formError !== undefined && <Notice tone="danger" message={formError} />}
      {refusalNotice}
      {failedItems.length > 0 && items.length > 1 && (
        <Notice tone="warning" message={`${formatItems(failedItems)} didn't upload.`} />
      )}
      <Button
        label={failedItems.length > 0 ? 'Try again' : uploadLabel}
        icon={Upload}
        requiresValidFields
        onPress={submitForm}
      />
    </>
  );
}
