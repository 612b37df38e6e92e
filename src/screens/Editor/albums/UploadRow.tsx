import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Column,
  IconButton,
  ProgressBar,
  Row,
} from '../../../components/basics';
import {RotateCcwIcon, XIcon} from '../../../components/icons';
import {useAppSelector, useServices} from '../../../context/services';
import {describeErrorCode} from '../../../i18n/errorText';
import {canRetryUpload} from '../../../services/queue/uploadQueue';
import type {Upload} from '../../../store/uploads';

type Props = {upload: Upload};

export function UploadRow({upload}: Props) {
  const {id, file, errorCode} = upload;
  const {t} = useTranslation();
  const {uploadQueue} = useServices();
  const progress = useAppSelector(({runtime: {activeUpload}}) =>
    activeUpload?.id === id ? activeUpload.progress : 0,
  );
  return (
    <Row gap={0} style={styles.row}>
      <Column isFlexible gap={4}>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </AppText>
        {errorCode ? (
          <AppText variant="meta" color="danger">
            {describeErrorCode(t, errorCode)}
          </AppText>
        ) : (
          <ProgressBar label={file.name} fraction={progress} />
        )}
      </Column>
      {canRetryUpload(upload) && (
        <IconButton
          icon={RotateCcwIcon}
          color="accent"
          label={`${t('common.retry')}: ${file.name}`}
          onPress={() => uploadQueue.retryUploads([upload])}
        />
      )}
      <IconButton
        icon={XIcon}
        color="inkSoft"
        label={`${t('common.cancel')}: ${file.name}`}
        onPress={() => uploadQueue.cancelUploads([upload])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 8, paddingStart: 16, paddingEnd: 4},
});
