import type {PropsWithChildren} from 'react';
import {
  AppText,
  Column,
  IconDisc,
  Row,
  type IconSource,
} from '../../../components/basics';

type Props = PropsWithChildren<{icon: IconSource; title: string}>;

export function FormSection({icon, title, children}: Props) {
  return (
    <Column gap={20}>
      <Row gap={12}>
        <IconDisc icon={icon} />
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}
