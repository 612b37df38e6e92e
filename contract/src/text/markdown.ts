import {Lexer, type MarkedToken, type Token} from 'marked';
import {parseImageUrl} from '../features/media';
import {truncateText} from './normalize';

export type MarkdownSpan = {
  text: string;
  isBold?: boolean;
  isEmphasized?: boolean;
  url?: string;
};

export type MarkdownBlock =
  | {type: 'paragraph'; spans: MarkdownSpan[]}
  | {type: 'heading'; spans: MarkdownSpan[]; depth: number}
  | {type: 'quote'; blocks: MarkdownBlock[]}
  | {type: 'list'; firstNumber: number | null; items: MarkdownBlock[][]}
  | {type: 'image'; url: string; description: string; aspectRatio: number}
  | {type: 'divider'};

type SpanStyle = Omit<MarkdownSpan, 'text'>;

const ALLOWED_LINK = /^(https?:\/\/|mailto:|tel:)\S/i;
const EXCERPT_LENGTH = 160;
const WORDS_PER_MINUTE = 180;
// The lexer recurses once per nested marker, so a long run would overflow the stack.
const DEEP_NESTING = /^(?=(?:[ \t]*(?:>|[-+*][ \t]|\d+[.)][ \t])){9})/gm;
const LONG_DELIMITER_RUN = /[*_~[]{9,}/g;

export function isAllowedLink(url: string): boolean {
  return ALLOWED_LINK.test(url);
}

function convertInlineTokens(tokens: Token[], style: SpanStyle = {}) {
  return (tokens as MarkedToken[]).flatMap((token): MarkdownSpan[] => {
    switch (token.type) {
      case 'strong':
        return convertInlineTokens(token.tokens, {...style, isBold: true});
      case 'em':
        return convertInlineTokens(token.tokens, {
          ...style,
          isEmphasized: true,
        });
      case 'link':
        return convertInlineTokens(
          token.tokens,
          isAllowedLink(token.href) ? {...style, url: token.href} : style,
        );
      case 'br':
        return [{...style, text: '\n'}];
      case 'image':
      case 'codespan':
      case 'escape':
        return [{...style, text: token.text}];
      default:
        return [{...style, text: token.raw}];
    }
  });
}

/** Splits a paragraph around uploaded images; any other image stays text. */
function convertParagraph(tokens: Token[]): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  let pendingTokens: Token[] = [];
  const flushParagraph = () => {
    if (pendingTokens.at(-1)?.type === 'br') {
      pendingTokens.pop();
    }
    const spans = convertInlineTokens(pendingTokens);
    if (spans.some(span => span.text.trim())) {
      blocks.push({type: 'paragraph', spans});
    }
    pendingTokens = [];
  };
  for (const token of tokens as MarkedToken[]) {
    const image = token.type === 'image' && parseImageUrl(token.href);
    if (image) {
      flushParagraph();
      blocks.push({
        type: 'image',
        url: token.href,
        description: token.text,
        aspectRatio: image.width / image.height,
      });
    } else if (token.type !== 'br' || pendingTokens.length > 0) {
      pendingTokens.push(token);
    }
  }
  flushParagraph();
  return blocks;
}

function convertBlockTokens(tokens: Token[]): MarkdownBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): MarkdownBlock[] => {
    switch (token.type) {
      case 'space':
        return [];
      case 'hr':
        return [{type: 'divider'}];
      case 'heading':
        return [
          {
            type: 'heading',
            depth: token.depth,
            spans: convertInlineTokens(token.tokens),
          },
        ];
      case 'paragraph':
      case 'text':
        return convertParagraph(token.tokens ?? [token]);
      case 'blockquote':
        return [{type: 'quote', blocks: convertBlockTokens(token.tokens)}];
      case 'list':
        return [
          {
            type: 'list',
            firstNumber: token.ordered ? Number(token.start) : null,
            items: token.items.map(item => convertBlockTokens(item.tokens)),
          },
        ];
      default:
        // HTML, code and tables are shown exactly as typed.
        return [{type: 'paragraph', spans: [{text: token.raw.trim()}]}];
    }
  });
}

export function parseMarkdown(source: string): MarkdownBlock[] {
  const boundedSource = source
    .replace(DEEP_NESTING, '\u2060')
    .replace(LONG_DELIMITER_RUN, run => run.replace(/./g, '\\$&'));
  return convertBlockTokens(
    new Lexer({gfm: true, breaks: true}).lex(boundedSource),
  );
}

export function joinSpans(spans: MarkdownSpan[]): string {
  return spans.map(span => span.text).join('');
}

function flattenBlocks(blocks: MarkdownBlock[]): MarkdownBlock[] {
  return blocks.flatMap(block => {
    if (block.type === 'quote') {
      return flattenBlocks(block.blocks);
    }
    return block.type === 'list' ? flattenBlocks(block.items.flat()) : [block];
  });
}

export function extractPlainText(blocks: MarkdownBlock[]): string {
  return flattenBlocks(blocks)
    .flatMap(block => ('spans' in block ? [joinSpans(block.spans)] : []))
    .join('\n');
}

export function summarizeMarkdown(source: string) {
  const blocks = parseMarkdown(source);
  const plainText = extractPlainText(blocks);
  const prose = extractPlainText(
    blocks.filter(block => block.type !== 'heading'),
  );
  const wordCount = plainText.split(/\s+/).length;
  return {
    plainText,
    excerpt: truncateText(prose || plainText, EXCERPT_LENGTH),
    readingMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE),
    imageUrls: flattenBlocks(blocks).flatMap(block =>
      block.type === 'image' ? [block.url] : [],
    ),
  };
}
