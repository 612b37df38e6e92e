import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/basics';
import {CircleAlertIcon} from '../../components/icons';
import {describeErrorCode} from '../../i18n/errorText';

type Props = {code: string};

export function RefusalNotice({code}: Props) {
  const {t} = useTranslation();
  // The phone checks the same rules, so invalid answers mean that the form changed.
  const text =
    code === 'invalidInput'
      ? t('events.formChanged')
      : describeErrorCode(t, code);
  return (
    <Notice
      color="danger"
      icon={CircleAlertIcon}
      lead={t('common.notSentLead')}
      text={text}
    />
  );
}
