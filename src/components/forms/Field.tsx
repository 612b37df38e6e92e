import {
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type Ref,
} from 'react';
import {get, useController} from 'react-hook-form';
import {View, type TextInput} from 'react-native';
import type {Language} from '@halqa/contract';
import {AppText, Column, Icon, Row} from '../basics';
import {CircleAlertIcon} from '../icons';
import {useViewport} from '../layout/ScrollBody';

export type FieldProps = {
  name: string;
  label: string;
  hint?: string;
  labelLanguage?: Language;
};

type Props = PropsWithChildren<
  Partial<Omit<FieldProps, 'name'>> & {ref?: Ref<View>; error?: string}
>;

// An array keeps its own error under "root", and a LocalizedText one for each language.
const MESSAGE_PATHS = ['message', 'root.message', 'ar.message', 'en.message'];

function getMessage(error: unknown): string | undefined {
  return MESSAGE_PATHS.map(path => get(error, path)).find(
    message => typeof message === 'string',
  );
}

/** Connects a control to the enclosing form, which scrolls to it when it is invalid. */
export function useField<Value>(name: string) {
  const {
    field,
    fieldState: {error},
  } = useController({name});
  const {revealView} = useViewport();
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(field.ref, () => ({
    focus() {
      inputRef.current?.focus();
      revealView(frameRef.current);
    },
  }));

  return {
    value: field.value as Value,
    setValue: field.onChange as (value: Value) => void,
    onBlur: field.onBlur,
    inputRef,
    /** The message at a path inside an object or array value. */
    getError: (path: string) => getMessage(get({error}, `error.${path}`)),
    hasErrorAt: (path: string) => Boolean(get({error}, `error.${path}`)),
    frame: {ref: frameRef, error: getMessage(error)},
  };
}

export function FieldError({error}: {error?: string}) {
  return error ? (
    <Row gap={4} role="alert" aria-live="polite">
      <Icon icon={CircleAlertIcon} color="danger" size={15} />
      <Column isFlexible>
        <AppText variant="meta" color="danger">
          {error}
        </AppText>
      </Column>
    </Row>
  ) : null;
}

/** The label above a control, and its hint or error below. */
export function Field({
  ref,
  label,
  labelLanguage,
  hint,
  error,
  children,
}: Props) {
  return (
    <View ref={ref} collapsable={false}>
      <Column gap={8}>
        {label ? (
          <AppText variant="label" language={labelLanguage}>
            {label}
          </AppText>
        ) : null}
        {children}
        <FieldError error={error} />
        {hint ? (
          <AppText variant="meta" color="inkSoft">
            {hint}
          </AppText>
        ) : null}
      </Column>
    </View>
  );
}
