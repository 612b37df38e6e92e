import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/palette';
import {AppText, Icon, ListRow, type Choice, type IconSource} from '../basics';
import {CheckIcon} from '../icons';
import {Sheet} from './Sheet';

export type MenuOption<Value> = Choice<Value> & {
  description?: string;
  icon?: IconSource;
  color?: ColorName;
};

export type Menu<Value> = {
  title: string;
  message?: string;
  /** A false entry is skipped, so an option can be written as `condition && option`. */
  options: (MenuOption<Value> | false)[];
  selected?: Value;
};

type Props<Value> = Menu<Value> & {
  onResult: (value: Value | undefined) => void;
};

export function MenuSheet<Value>({
  title,
  message,
  options,
  selected,
  onResult,
}: Props<Value>) {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onDismiss={() => onResult(undefined)}>
      {message ? (
        <AppText color="inkSoft" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {options
        .filter(option => option !== false)
        .map(({value, ...row}, index) => (
          <ListRow
            key={index}
            {...row}
            hasChevron={false}
            onPress={() => onResult(value)}>
            {value === selected && (
              <View role="img" aria-label={t('common.selected')}>
                <Icon icon={CheckIcon} color="accent" />
              </View>
            )}
          </ListRow>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: 16, paddingBottom: 8},
});
