import {Lexer, Tokenizer, type Token} from 'marked';
import {normalizeDigits} from './normalize';

const MAX_NESTING_DEPTH = 6;
// Arabic keyboards and chat apps put a direction mark at the start of a line.
const DIRECTION_MARKS_BEFORE_MARKER =
  /^[\u061C\u200E\u200F]+(?=(?:[-+*>]|#{1,6}|[\d\u0660-\u0669\u06F0-\u06F9]{1,3}[.)]) )/gm;
const EASTERN_LIST_NUMBER = /^[ >]*[\u0660-\u0669\u06F0-\u06F9]{1,3}[.)] /gm;

function skipSyntax() {
  return undefined;
}

/**
 * Leaves as text the syntax that prose triggers by accident, and bounds the
 * recursion, which would otherwise overflow the stack on deeply nested input.
 * Overriding an inline rule would make marked quadratic on runs of * and _.
 */
class ProseTokenizer extends Tokenizer {
  private depth = 0;

  private limitDepth<Result>(tokenize: () => Result) {
    if (this.depth >= MAX_NESTING_DEPTH) {
      return undefined;
    }
    this.depth += 1;
    const token = tokenize();
    this.depth -= 1;
    return token;
  }

  blockquote(source: string) {
    return this.limitDepth(() => super.blockquote(source));
  }

  list(source: string) {
    return this.limitDepth(() => super.list(source));
  }

  // Indented code, link definitions, HTML blocks, underlined headings, tables.
  code = skipSyntax;
  def = skipSyntax;
  html = skipSyntax;
  lheading = skipSyntax;
  table = skipSyntax;
}

/** Bounds the recursion through nested emphasis and links. */
class ProseLexer extends Lexer {
  private inlineDepth = 0;

  inlineTokens(source: string, tokens: Token[] = []) {
    if (this.inlineDepth >= MAX_NESTING_DEPTH) {
      return [{type: 'text', raw: source, text: source}];
    }
    this.inlineDepth += 1;
    super.inlineTokens(source, tokens);
    this.inlineDepth -= 1;
    return tokens;
  }
}

export function lexMarkdown(source: string): Token[] {
  const lexer = new ProseLexer({
    gfm: true,
    breaks: true,
    tokenizer: new ProseTokenizer(),
  });
  return lexer.lex(
    source
      .replace(DIRECTION_MARKS_BEFORE_MARKER, '')
      .replace(EASTERN_LIST_NUMBER, normalizeDigits),
  );
}
