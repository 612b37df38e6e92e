import {
  detectLanguage,
  findIdentifyingDetails,
  removeIdentifyingDetail,
  truncateText,
  type IdentifyingDetail,
} from '@halqa/contract';
import type {ComponentProps, PropsWithChildren} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Notice} from '../../components/basics';
import {TextField} from '../../components/forms/TextField';
import {TriangleAlertIcon} from '../../components/icons';
import {HighlightedDetails} from '../../components/stories/HighlightedDetails';
import {useMember} from '../../context/services';
import {isolateLeftToRight} from '../../utils/textDirection';

type Props = PropsWithChildren<ComponentProps<typeof TextField>>;

// Further warnings appear as the earlier details are removed.
const MAX_WARNINGS = 5;
const QUOTE_LENGTH = 40;

// A keyboard that learns from a story suggests its words to the phone's next user.
const PRIVATE_INPUT_PROPS = {
  autoCorrect: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
  spellCheck: false,
} as const;

function quoteDetail(text: string, {start, end}: IdentifyingDetail): string {
  const quote = truncateText(text.slice(start, end), QUOTE_LENGTH);
  // In an Arabic line, the groups of a phone number would appear in reverse order.
  return detectLanguage(quote, 'en') === 'en'
    ? isolateLeftToRight(quote)
    : quote;
}

/** A text field that points out identifying details. It warns and never blocks. */
export function CheckedTextField({children, ...props}: Props) {
  const {t} = useTranslation();
  const {setValue} = useFormContext();
  const text: string = useWatch({name: props.name}) ?? '';
  const details = findIdentifyingDetails(text, useMember()?.displayName);
  return (
    <Column gap={8}>
      <TextField
        {...props}
        {...PRIVATE_INPUT_PROPS}
        focusColor="story"
        backdrop={
          props.multiline ? (
            <HighlightedDetails text={text} details={details} />
          ) : undefined
        }
      />
      {children}
      {details.slice(0, MAX_WARNINGS).map((detail, index) => (
        <Notice
          key={index}
          color="warn"
          icon={TriangleAlertIcon}
          text={t(`composer.warnings.${detail.kind}`)}
          action={{
            label: t('common.remove'),
            onPress: () =>
              setValue(props.name, removeIdentifyingDetail(text, detail)),
          }}>
          <AppText variant="meta" weight="semiBold">
            {quoteDetail(text, detail)}
          </AppText>
        </Notice>
      ))}
    </Column>
  );
}
