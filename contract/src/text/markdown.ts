import type {MarkedToken, Token, Tokens} from 'marked';
import {parseImageUrl} from '../features/media';
import {lexMarkdown} from './markdownLexer';
import {normalizeDigits, truncateText} from './normalize';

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
const ARABIC_PUNCTUATION = /[،؛؟»]/;
const EXCERPT_LENGTH = 160;
const WORDS_PER_MINUTE = 180;

function isAllowedLink(url: string): boolean {
  return ALLOWED_LINK.test(url);
}

/** The asterisks of a dial code (*123*1#) or a product (2*3*4) are content. */
function isBetweenDigits(emphasis: Tokens.Em, nextToken: Token | undefined) {
  return (
    /^\d+$/.test(normalizeDigits(emphasis.text)) &&
    /^[\d#]/.test(normalizeDigits(nextToken?.raw.charAt(0) ?? ''))
  );
}

function convertLink(
  {href, raw, text, tokens}: Tokens.Link,
  style: SpanStyle,
): MarkdownSpan[] {
  if (!isAllowedLink(href)) {
    return convertInlineTokens(tokens, style);
  }
  // The lexer ends a bare address at Latin punctuation only.
  const endIndex = raw === text ? text.search(ARABIC_PUNCTUATION) : -1;
  if (endIndex >= 0) {
    return [
      {
        ...style,
        text: text.slice(0, endIndex),
        url: href.slice(0, endIndex - text.length),
      },
      {...style, text: text.slice(endIndex)},
    ];
  }
  return text
    ? convertInlineTokens(tokens, {...style, url: href})
    : [{...style, text: href, url: href}];
}

function convertInlineTokens(tokens: Token[], style: SpanStyle = {}) {
  return (tokens as MarkedToken[]).flatMap((token, index): MarkdownSpan[] => {
    switch (token.type) {
      case 'strong':
        return convertInlineTokens(token.tokens, {...style, isBold: true});
      case 'em':
        return isBetweenDigits(token, tokens[index + 1])
          ? [{...style, text: token.raw}]
          : convertInlineTokens(token.tokens, {...style, isEmphasized: true});
      case 'link':
        return convertLink(token, style);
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

function convertListItem({tokens}: Tokens.ListItem): MarkdownBlock[] {
  const [first, second, ...rest] = tokens as MarkedToken[];
  // The lexer puts the "[x]" of a task beside its text instead of inside it.
  return first?.type === 'checkbox' && second?.type === 'text'
    ? [
        ...convertParagraph([first, ...(second.tokens ?? [])]),
        ...convertBlockTokens(rest),
      ]
    : convertBlockTokens(tokens);
}

/** A number out of sequence starts a new list, so that a countdown is not renumbered. */
function convertList({ordered, items}: Tokens.List): MarkdownBlock[] {
  if (!ordered) {
    return [
      {type: 'list', firstNumber: null, items: items.map(convertListItem)},
    ];
  }
  const lists: {firstNumber: number; items: MarkdownBlock[][]}[] = [];
  const isAutoNumbered = items.every(item => parseInt(item.raw, 10) === 1);
  for (const item of items) {
    const number = parseInt(item.raw, 10);
    const list = lists.at(-1);
    if (
      list &&
      (isAutoNumbered || number === list.firstNumber + list.items.length)
    ) {
      list.items.push(convertListItem(item));
    } else {
      lists.push({firstNumber: number, items: [convertListItem(item)]});
    }
  }
  return lists.map(list => ({type: 'list', ...list}));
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
        return convertList(token);
      case 'code':
        return [{type: 'paragraph', spans: [{text: token.text}]}];
      default:
        return [{type: 'paragraph', spans: [{text: token.raw.trim()}]}];
    }
  });
}

export function parseMarkdown(source: string): MarkdownBlock[] {
  return convertBlockTokens(lexMarkdown(source));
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
