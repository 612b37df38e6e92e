import type {LocalizedText} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, IconButton, Row} from '../../../components/basics';
import {ArrowUpIcon, XIcon} from '../../../components/icons';
import {useAppTheme} from '../../../context/appTheme';
import {radius} from '../../../theme/metrics';
import {LocalizedBoxes} from '../forms/LocalizedField';

type Props = {
  index: number;
  label: LocalizedText;
  error: string | undefined;
  onChange: (label: LocalizedText) => void;
  onMoveUp: () => void;
  onRemove: () => void;
};

export function OptionEditor({
  index,
  label,
  error,
  onChange,
  onMoveUp,
  onRemove,
}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const number = index + 1;
  const title = t('editor.option', {number});
  return (
    <Column style={[styles.block, {backgroundColor: colors.raised}]}>
      <Row gap={0} style={styles.header}>
        <Column isFlexible>
          <AppText variant="meta" weight="semiBold" color="inkSoft">
            {title}
          </AppText>
        </Column>
        <IconButton
          icon={ArrowUpIcon}
          color="inkSoft"
          label={t('editor.moveOptionUp', {number})}
          isDisabled={index === 0}
          onPress={onMoveUp}
        />
        <IconButton
          icon={XIcon}
          color="inkSoft"
          label={t('editor.removeOption', {number})}
          onPress={onRemove}
        />
      </Row>
      <LocalizedBoxes
        label={title}
        value={label}
        onChange={onChange}
        error={error}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  block: {padding: 8, paddingTop: 0, borderRadius: radius.control},
  header: {marginStart: 4, marginEnd: -8},
});
