import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../theme/palette';
import {AppText, Button, Column} from '../basics';
import {Sheet} from './Sheet';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  color?: ColorName;
};

type Props = Confirmation & {onResult: (isConfirmed: boolean) => void};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  color = 'danger',
  onResult,
}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onDismiss={() => onResult(false)}>
      <Column gap={8} style={styles.content}>
        <AppText color="inkSoft" style={styles.message}>
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          color={color}
          onPress={() => onResult(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          color="ink"
          isOutlined
          onPress={() => onResult(false)}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 16},
  message: {marginBottom: 12},
});
