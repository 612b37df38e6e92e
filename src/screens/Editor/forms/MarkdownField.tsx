import type {Language} from '@halqa/contract';
import {useRef, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card, IconButton} from '../../../components/basics';
import {
  Field,
  useField,
  type FieldProps,
} from '../../../components/forms/Field';
import {TextBox} from '../../../components/forms/TextField';
import {
  BoldIcon,
  HeadingIcon,
  ImagePlusIcon,
  LinkIcon,
  ListIcon,
  ListOrderedIcon,
  QuoteIcon,
} from '../../../components/icons';
import {
  toggleLineMarker,
  wrapSelection,
  type Selection,
  type TextEdit,
} from './formatting';
import {useImageUpload} from './useImageUpload';

type Props = FieldProps & {language: Language};

const LINE_TOOLS = [
  {name: 'heading', icon: HeadingIcon, marker: '## '},
  {name: 'list', icon: ListIcon, marker: '- '},
  {name: 'numberedList', icon: ListOrderedIcon, marker: '1. '},
  {name: 'quote', icon: QuoteIcon, marker: '> '},
] as const;

const SPAN_TOOLS = [
  {name: 'bold', icon: BoldIcon, before: '**', after: '**'},
  {name: 'link', icon: LinkIcon, before: '[', after: '](https://)'},
] as const;

export function MarkdownField({name, label, hint, language}: Props) {
  const {t} = useTranslation();
  const {getValues} = useFormContext();
  const {value, setValue, inputRef, frame} = useField<string | undefined>(name);
  const currentSelection = useRef<Selection>(undefined);
  // Controlled only for the edit that a tool makes: Android's cursor jumps otherwise.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function applyEdit(edit: (current: TextEdit) => TextEdit) {
    // An upload finishes later, after the text may have changed.
    const text: string = getValues(name) ?? '';
    const result = edit({
      text,
      selection: currentSelection.current ?? {
        start: text.length,
        end: text.length,
      },
    });
    currentSelection.current = result.selection;
    setValue(result.text);
    setForcedSelection(result.selection);
    inputRef.current?.focus();
  }

  const imageUpload = useImageUpload(url =>
    applyEdit(current =>
      wrapSelection(current, {
        before: '\n\n![',
        after: `](${url})\n\n`,
        placeholder: '',
      }),
    ),
  );

  return (
    <Field
      {...frame}
      label={label}
      hint={imageUpload.isRunning ? t('editor.uploading') : hint}>
      <Card padding={0}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tools}>
          {SPAN_TOOLS.map(tool => (
            <IconButton
              key={tool.name}
              icon={tool.icon}
              label={t(`editor.tools.${tool.name}`)}
              onPress={() =>
                applyEdit(current =>
                  wrapSelection(current, {
                    ...tool,
                    placeholder: t('editor.tools.placeholder'),
                  }),
                )
              }
            />
          ))}
          {LINE_TOOLS.map(tool => (
            <IconButton
              key={tool.name}
              icon={tool.icon}
              label={t(`editor.tools.${tool.name}`)}
              onPress={() =>
                applyEdit(current => toggleLineMarker(current, tool.marker))
              }
            />
          ))}
          <IconButton
            icon={ImagePlusIcon}
            label={t('editor.tools.image')}
            isDisabled={imageUpload.isRunning}
            onPress={imageUpload.run}
          />
        </ScrollView>
      </Card>
      <TextBox
        ref={inputRef}
        aria-label={label}
        multiline
        minHeight={240}
        language={language}
        value={value ?? ''}
        onChangeText={text => {
          setForcedSelection(undefined);
          setValue(text);
        }}
        selection={forcedSelection}
        onSelectionChange={event => {
          currentSelection.current = event.nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        hasError={Boolean(frame.error)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tools: {flexGrow: 1, justifyContent: 'space-around'},
});
