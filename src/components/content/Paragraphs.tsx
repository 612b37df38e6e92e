import type {Language} from '@halqa/contract';
import type {TextVariant} from '../../theme/metrics';
import {AppText, Column} from '../basics';

type Props = {
  text: string;
  language: Language;
  variant?: TextVariant;
  scale?: number;
};

/** Plain text in which each paragraph takes its own direction. */
export function Paragraphs({text, ...textProps}: Props) {
  return (
    <Column gap={12}>
      {text.split(/\n+/).map((paragraph, index) => (
        <AppText key={index} {...textProps}>
          {paragraph}
        </AppText>
      ))}
    </Column>
  );
}
