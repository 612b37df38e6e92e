import {limits} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, IconButton} from '../basics';
import {SearchIcon, XIcon} from '../icons';
import {TextBox} from './TextField';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchBox({label, ...props}: Props) {
  const {t} = useTranslation();
  return (
    <TextBox
      {...props}
      aria-label={label}
      placeholder={label}
      minHeight={44}
      maxLength={limits.searchQueryLength}
      inputMode="search"
      enterKeyHint="search"
      autoComplete="off"
      autoCorrect={false}
      leading={
        <View style={styles.icon}>
          <Icon icon={SearchIcon} size={18} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={XIcon}
            color="inkSoft"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({icon: {paddingStart: 12}});
