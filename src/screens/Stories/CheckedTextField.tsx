import {
  findIdentifyingDetails,
  removeIdentifyingDetail,
  truncateText,
} from '@halqa/contract';
import type {ComponentProps, PropsWithChildren} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Notice} from '../../components/basics';
import {TextField} from '../../components/forms/TextField';
import {TriangleAlertIcon} from '../../components/icons';
import {HighlightedDetails} from '../../components/stories/HighlightedDetails';
import {useMember} from '../../context/services';

type Props = PropsWithChildren<ComponentProps<typeof TextField>>;

// Removing one brings up the next.
const MAX_WARNINGS = 5;
const QUOTE_LENGTH = 40;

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
            {truncateText(text.slice(detail.start, detail.end), QUOTE_LENGTH)}
          </AppText>
        </Notice>
      ))}
    </Column>
  );
}
