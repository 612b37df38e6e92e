import {limits} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/basics';
import {TextField} from '../../components/forms/TextField';
import {EyeIcon, EyeOffIcon} from '../../components/icons';

type Props = {label: string; isNew?: boolean; onSubmit: () => void};

export function PasswordField({label, isNew, onSubmit}: Props) {
  const {t} = useTranslation();
  const [isVisible, setVisible] = useState(false);
  return (
    <TextField
      name="password"
      label={label}
      hint={
        isNew
          ? t('auth.passwordHint', {min: limits.passwordMinLength})
          : undefined
      }
      language="en"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          color="inkSoft"
          label={t(isVisible ? 'common.hide' : 'common.show')}
          onPress={() => setVisible(!isVisible)}
        />
      }
    />
  );
}
