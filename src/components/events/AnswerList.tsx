import {formatAnswer, type FormField, type RawAnswers} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {radius} from '../../theme/metrics';
import {AppText, Column} from '../basics';

type Props = {fields: FormField[]; answers: RawAnswers};

export function AnswerList({fields, answers}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const words = {yes: t('common.yes'), no: t('common.no')};
  return (
    <Column gap={12} style={[styles.list, {backgroundColor: colors.raised}]}>
      {fields.length === 0 && (
        <AppText color="inkSoft">{t('events.noQuestions')}</AppText>
      )}
      {fields.map(field => {
        const answer = formatAnswer(
          field,
          answers[field.id] ?? undefined,
          words,
        );
        return (
          <Column key={field.id}>
            <AppText variant="meta" color="inkSoft">
              {field.label}
            </AppText>
            <AppText selectable color={answer ? 'ink' : 'inkSoft'}>
              {answer || t('events.noAnswer')}
            </AppText>
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {padding: 12, borderRadius: radius.control},
});
