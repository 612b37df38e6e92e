import {
  getDirection,
  getParagraphLanguage,
  joinSpans,
  parseMarkdown,
  type Language,
  type MarkdownBlock,
  type MarkdownSpan,
} from '@halqa/contract';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useAppSelector, usePlatform} from '../../context/services';
import {useOpenLink} from '../../hooks/useOpenLink';
import {radius, readingScales, type TextVariant} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {getDirectionPrefix} from '../../utils/textDirection';
import {AppText, Column, Divider, TextSpan} from '../basics';
import {BodyImage} from './BodyImage';
import {IncrementalChildren} from './IncrementalChildren';

type Props = {source: string; language: Language};
type TextOptions = {
  language: Language;
  scale: number;
  color?: ColorName;
  variant?: TextVariant;
};

const DIGIT_WIDTH = 11;

/** The width of the list's longest marker, so that its items line up. */
function getMarkerWidth({
  firstNumber,
  items,
}: Extract<MarkdownBlock, {type: 'list'}>): number {
  const digitCount =
    firstNumber === null ? 1 : String(firstNumber + items.length - 1).length;
  return digitCount * DIGIT_WIDTH;
}

/** Each line takes its own direction, so each is its own Text. */
function splitIntoLines(spans: MarkdownSpan[]): MarkdownSpan[][] {
  const lines: MarkdownSpan[][] = [[]];
  for (const span of spans) {
    span.text.split('\n').forEach((text, index) => {
      if (index > 0) {
        lines.push([]);
      }
      lines.at(-1)?.push({...span, text});
    });
  }
  return lines;
}

function Line({
  spans,
  language,
  variant = 'reading',
  ...options
}: TextOptions & {spans: MarkdownSpan[]}) {
  const openLink = useOpenLink();
  const text = joinSpans(spans);
  return (
    <AppText
      {...options}
      selectable
      variant={variant}
      role={variant === 'heading' ? variant : undefined}
      language={getParagraphLanguage(text, language)}>
      {getDirectionPrefix(text, language)}
      {spans.map(({text: spanText, isBold, isEmphasized, url}, index) => (
        <TextSpan
          key={index}
          // Arabic is never italicised, so emphasis is a weight in both scripts.
          weight={isBold || isEmphasized ? 'bold' : undefined}
          {...(url && {
            role: 'link',
            color: 'accent',
            style: styles.link,
            onPress: () => openLink(url),
          })}>
          {spanText}
        </TextSpan>
      ))}
    </AppText>
  );
}

function Block({block, ...options}: TextOptions & {block: MarkdownBlock}) {
  const {colors} = useAppTheme();
  const isOpposite =
    getDirection(options.language) !== usePlatform().layout.direction;
  const rowStyle = [styles.row, isOpposite && styles.reversedRow];

  switch (block.type) {
    case 'paragraph':
      return (
        <View>
          <IncrementalChildren>
            {splitIntoLines(block.spans).map((spans, index) => (
              <Line key={index} {...options} spans={spans} />
            ))}
          </IncrementalChildren>
        </View>
      );
    case 'heading':
      return (
        <Line
          {...options}
          spans={block.spans}
          variant="heading"
          scale={options.scale * (block.depth <= 2 ? 1.15 : 1)}
        />
      );
    case 'quote':
      return (
        <View style={rowStyle}>
          <View style={[styles.quoteBar, {backgroundColor: colors.accent}]} />
          <Column isFlexible gap={8}>
            {renderBlocks(block.blocks, {...options, color: 'inkSoft'})}
          </Column>
        </View>
      );
    case 'list':
      return (
        <Column gap={4}>
          <IncrementalChildren>
            {block.items.map((blocks, index) => (
              <View key={index} style={rowStyle}>
                <AppText
                  {...options}
                  variant="reading"
                  color="accent"
                  weight="bold"
                  isCentered
                  style={{minWidth: getMarkerWidth(block) * options.scale}}>
                  {block.firstNumber === null
                    ? '•'
                    : String(block.firstNumber + index)}
                </AppText>
                <Column isFlexible gap={4}>
                  {renderBlocks(blocks, options)}
                </Column>
              </View>
            ))}
          </IncrementalChildren>
        </Column>
      );
    case 'image':
      return (
        <Column gap={4}>
          <BodyImage
            key={block.url}
            url={block.url}
            aspectRatio={block.aspectRatio}
          />
          {block.description ? (
            <AppText
              variant="meta"
              color="inkSoft"
              language={options.language}
              isCentered>
              {block.description}
            </AppText>
          ) : null}
        </Column>
      );
    case 'divider':
      return <Divider />;
  }
}

function renderBlocks(blocks: MarkdownBlock[], options: TextOptions) {
  return (
    <IncrementalChildren>
      {blocks.map((block, index) => (
        <Block key={index} {...options} block={block} />
      ))}
    </IncrementalChildren>
  );
}

export const useReadingScale = () =>
  useAppSelector(state => readingScales[state.settings.textSize]);

export const Markdown = memo(function MarkdownContent({
  source,
  language,
}: Props) {
  const blocks = useMemo(() => parseMarkdown(source), [source]);
  return (
    <Column gap={16}>
      {renderBlocks(blocks, {language, scale: useReadingScale()})}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  reversedRow: {flexDirection: 'row-reverse'},
  quoteBar: {width: 3, borderRadius: radius.round},
  link: {textDecorationLine: 'underline'},
});
