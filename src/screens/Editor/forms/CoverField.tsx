import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Row, Spinner, TextButton} from '../../../components/basics';
import {Cover} from '../../../components/content/Cover';
import {Field, useField} from '../../../components/forms/Field';
import {ImagePlusIcon} from '../../../components/icons';
import {useImageUpload} from './useImageUpload';

type Props = {itemId: string; coverSeed?: string};

export function CoverField({itemId, coverSeed}: Props) {
  const {t} = useTranslation();
  const {
    value: coverUrl,
    setValue,
    frame,
  } = useField<string | null>('coverUrl');
  const upload = useImageUpload(setValue);
  return (
    <Field
      {...frame}
      label={t('editor.cover')}
      hint={coverUrl ? undefined : t('editor.coverHint')}>
      <Card padding={0} gap={0}>
        <Cover item={{id: itemId, coverUrl, coverSeed}} aspectRatio={3} />
        <Row isWrapping style={styles.actions}>
          <TextButton
            icon={ImagePlusIcon}
            label={t(coverUrl ? 'editor.changePhoto' : 'editor.addPhoto')}
            onPress={upload.run}
          />
          {upload.isRunning && <Spinner />}
          {coverUrl !== null && (
            <TextButton
              color="danger"
              label={t('common.remove')}
              onPress={() => setValue(null)}
            />
          )}
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  actions: {
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
});
