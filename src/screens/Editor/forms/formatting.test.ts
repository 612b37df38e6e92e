import {parseMarkdown} from '@halqa/contract';
import {
  insertImage,
  insertLink,
  toggleBold,
  toggleLineStyle,
} from './formatting';

const LINK = {url: 'https://example.org', defaultLabel: 'example.org'};

/** markedText holds its selection between braces. */
function buildEdit(markedText: string) {
  return {
    text: markedText.replace(/[{}]/g, ''),
    selection: {
      start: markedText.indexOf('{'),
      end: markedText.indexOf('}') - 1,
    },
  };
}

function markSelection({text, selection: {start, end}}) {
  return `${text.slice(0, start)}{${text.slice(start, end)}}${text.slice(end)}`;
}

describe('toggleBold', () => {
  it.each([
    ['inserts a selected placeholder', 'a {}', 'a **{text}**'],
    ['keeps spaces outside the markers', 'a{ b }c', 'a **{b}** c'],
    ['marks each paragraph', '{a \n\nb}', '**{a** \n\n**b}**'],
    ['absorbs inner bold', '{a **b** c}', '**{a b c}**'],
    ['removes existing bold', 'a **{b}** c', 'a {b} c'],
  ])('%s', (_name, input, expected) => {
    expect(markSelection(toggleBold(buildEdit(input), 'text'))).toBe(expected);
  });
});

describe('toggleLineStyle', () => {
  it.each([
    ['starts an empty line', 'list', 'a\n{}', 'a\n- {}'],
    ['styles the whole line', 'heading', 'a\nb{}c\nd', 'a\n## bc{}\nd'],
    ['numbers non-empty lines', 'numberedList', '{a\n\nb}', '1. a\n\n2. b{}'],
    ['replaces another style', 'quote', '- a{}', '> a{}'],
    ['removes the same style', 'numberedList', '1. a\n2. b{}', '1. a\nb{}'],
  ])('%s', (_name, style, input, expected) => {
    expect(markSelection(toggleLineStyle(buildEdit(input), style))).toBe(
      expected,
    );
  });
});

describe('insertLink', () => {
  it.each([
    ['an empty selection', 'See {}', 'example.org'],
    ['Arabic text', 'اقرأ {الدليل}', 'الدليل'],
    ['a preceding exclamation mark', 'Join!{here}', 'here'],
    ['an unbalanced bracket', '{a] b}', 'a] b'],
    ['a paragraph break', '{a\n\nb}', 'a b'],
  ])('produces a link despite %s', (_name, input, expectedLabel) => {
    const [{spans}] = parseMarkdown(insertLink(buildEdit(input), LINK).text);
    const linkSpans = spans.filter(span => span.url === LINK.url);
    expect(linkSpans.map(span => span.text).join('')).toBe(expectedLabel);
  });
});

describe('insertImage', () => {
  it('puts the image in its own paragraph, captioned with the selection', () => {
    expect(markSelection(insertImage(buildEdit('a {b} c'), '/url'))).toBe(
      'a\n\n![b](/url)\n\n{}c',
    );
  });
});
