import type {Language} from '@halqa/contract';
import {useRef, useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, IconButton, Row} from '../../../components/basics';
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
import {TOUCH_TARGET} from '../../../theme/metrics';
import {
  insertImage,
  insertLink,
  toggleBold,
  toggleLineStyle,
  type Selection,
  type TextEdit,
} from './formatting';
import {LinkForm} from './LinkForm';
import {useImageUpload} from './useImageUpload';

type Props = FieldProps & {language: Language};

const LINE_TOOLS = [
  {style: 'heading', icon: HeadingIcon},
  {style: 'list', icon: ListIcon},
  {style: 'numberedList', icon: ListOrderedIcon},
  {style: 'quote', icon: QuoteIcon},
] as const;

export function MarkdownField({name, label, hint, language}: Props) {
  const {t} = useTranslation();
  const {getValues} = useFormContext();
  const {value, setValue, inputRef, frame} = useField<string | undefined>(name);
  const currentSelection = useRef<Selection>(undefined);
  // Controlled only for the edit that a tool makes: Android's cursor jumps otherwise.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  const [isAddingLink, setAddingLink] = useState(false);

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
    applyEdit(current => insertImage(current, url)),
  );

  return (
    <Field
      {...frame}
      label={label}
      hint={imageUpload.isRunning ? t('editor.uploading') : hint}>
      <Card padding={0} style={styles.toolbar}>
        <Row gap={0} style={styles.tools}>
          <IconButton
            icon={BoldIcon}
            label={t('editor.tools.bold')}
            onPress={() =>
              applyEdit(current =>
                toggleBold(
                  current,
                  t('editor.tools.placeholder', {lng: language}),
                ),
              )
            }
          />
          <IconButton
            icon={LinkIcon}
            color={isAddingLink ? 'accent' : 'ink'}
            label={t('editor.tools.link')}
            onPress={() => setAddingLink(!isAddingLink)}
          />
          {LINE_TOOLS.map(({style, icon}) => (
            <IconButton
              key={style}
              icon={icon}
              label={t(`editor.tools.${style}`)}
              onPress={() =>
                applyEdit(current => toggleLineStyle(current, style))
              }
            />
          ))}
          <IconButton
            icon={ImagePlusIcon}
            label={t('editor.tools.image')}
            isDisabled={imageUpload.isRunning}
            onPress={imageUpload.run}
          />
        </Row>
      </Card>
      {isAddingLink && (
        <LinkForm
          onInsert={link => {
            applyEdit(current => insertLink(current, link));
            setAddingLink(false);
          }}
          onCancel={() => setAddingLink(false)}
        />
      )}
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
  // Seven touch targets are wider than the form on a 320-point screen.
  toolbar: {alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_TARGET},
  tools: {justifyContent: 'space-around'},
});
