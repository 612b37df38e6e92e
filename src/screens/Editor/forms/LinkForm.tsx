import {trimText} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card} from '../../../components/basics';
import {Field} from '../../../components/forms/Field';
import {TextBox} from '../../../components/forms/TextField';
import {ButtonRow} from '../../../components/layout/StackScreen';
import {parseLinkAddress} from './linkAddress';

type Props = {
  onInsert: (link: {url: string; defaultLabel: string}) => void;
  onCancel: () => void;
};

/** Takes the address in its own box, since a URL is hard to type inside Arabic text. */
export function LinkForm({onInsert, onCancel}: Props) {
  const {t} = useTranslation();
  const [address, setAddress] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  const url = parseLinkAddress(address);
  const hasError = wasSubmitted && url === null;

  function submitAddress() {
    setSubmitted(true);
    if (url !== null) {
      onInsert({url, defaultLabel: trimText(address)});
    }
  }

  return (
    <Card gap={12} padding={12}>
      <Field
        label={t('editor.linkAddress')}
        error={hasError ? t('editor.invalidLink') : undefined}>
        <TextBox
          aria-label={t('editor.linkAddress')}
          placeholder="example.org"
          language="en"
          inputMode="url"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          value={address}
          onChangeText={setAddress}
          onSubmitEditing={submitAddress}
          hasError={hasError}
        />
      </Field>
      <ButtonRow>
        <Button isOutlined label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('editor.addLink')} onPress={submitAddress} />
      </ButtonRow>
    </Card>
  );
}
