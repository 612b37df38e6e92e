import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  ListRow,
  Row,
  RowGroup,
  TextButton,
} from '../../../components/basics';
import {ChevronDownIcon} from '../../../components/icons';
import {useOverlays} from '../../../context/overlays';
import {useServices} from '../../../context/services';
import {joinDetails} from '../../../i18n/formats';
import {canRetryUpload} from '../../../services/queue/uploadQueue';
import type {Upload} from '../../../store/uploads';
import {UploadRow} from './UploadRow';

type Props = {uploads: Upload[]};

const INITIAL_ROW_LIMIT = 3;
const ROW_LIMIT_STEP = 20;

function UploadSummary({uploads}: Props) {
  const {t} = useTranslation();
  const {uploadQueue} = useServices();
  const {askToConfirm} = useOverlays();
  const failedCount = uploads.filter(upload => upload.errorCode).length;
  const pendingCount = uploads.length - failedCount;
  const retryableUploads = uploads.filter(canRetryUpload);

  async function cancelAll() {
    if (
      await askToConfirm({
        title: t('albumEditor.cancelAllTitle'),
        message: t('albumEditor.cancelAllMessage'),
        confirmLabel: t('albumEditor.cancelAll'),
        cancelLabel: t('common.goBack'),
      })
    ) {
      uploadQueue.cancelUploads(uploads);
    }
  }

  return (
    <Row isWrapping gap={0} style={styles.summary}>
      <AppText variant="label" style={styles.counts}>
        {joinDetails(
          pendingCount > 0 && t('albumEditor.pending', {total: pendingCount}),
          failedCount > 0 && t('albumEditor.failed', {total: failedCount}),
        )}
      </AppText>
      <Row isWrapping gap={16} style={styles.actions}>
        {retryableUploads.length > 0 && (
          <TextButton
            label={t('albumEditor.retryAll')}
            onPress={() => uploadQueue.retryUploads(retryableUploads)}
          />
        )}
        <TextButton
          color="inkSoft"
          label={t('albumEditor.cancelAll')}
          onPress={cancelAll}
        />
      </Row>
    </Row>
  );
}

/** Shows the first pending and the first failed files, so that the grid stays in view. */
export function UploadList({uploads}: Props) {
  const {t} = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const visibleUploads = [
    ...uploads.filter(upload => !upload.errorCode).slice(0, rowLimit),
    ...uploads.filter(upload => upload.errorCode).slice(0, rowLimit),
  ];
  const hiddenCount = uploads.length - visibleUploads.length;
  return (
    <RowGroup>
      {uploads.length > 1 && <UploadSummary uploads={uploads} />}
      {visibleUploads.map(upload => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          icon={ChevronDownIcon}
          color="accent"
          label={t('albumEditor.showMore', {total: hiddenCount})}
          hasChevron={false}
          onPress={() => setRowLimit(rowLimit + ROW_LIMIT_STEP)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: {columnGap: 16, paddingHorizontal: 16},
  counts: {flexGrow: 1, flexShrink: 1, paddingVertical: 8},
  actions: {flexShrink: 1, rowGap: 0},
});
