import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {extractPlainText, parseMarkdown, summarizeMarkdown} from './markdown';

const IMAGE_URL = '/media/0b9c8f0e-52a1-4c1e-9d55-3f1f6f6a7b10/800x400.webp';

const getPlainText = source => extractPlainText(parseMarkdown(source));
const getSpans = source =>
  parseMarkdown(source).flatMap(block => block.spans ?? []);
const getUrls = source => getSpans(source).flatMap(span => span.url ?? []);
const getTypes = source => parseMarkdown(source).map(block => block.type);

function measureDepth(blocks) {
  return blocks.reduce(
    (depth, block) =>
      Math.max(
        depth,
        1 + measureDepth(block.blocks ?? block.items?.flat() ?? []),
      ),
    0,
  );
}

describe('formatting', () => {
  test('reads each kind of block', () => {
    expect(getTypes('## Title\n\nText\n\n> Quote\n\n- Item\n\n---')).toEqual([
      'heading',
      'paragraph',
      'quote',
      'list',
      'divider',
    ]);
  });

  test('combines nested styles', () => {
    expect(getSpans('**[*help*](tel:110)**')).toEqual([
      {text: 'help', isBold: true, isEmphasized: true, url: 'tel:110'},
    ]);
  });

  test('reads bold text after an attached Arabic conjunction', () => {
    expect(getSpans('و**الحضور**')).toEqual([
      {text: 'و'},
      {text: 'الحضور', isBold: true},
    ]);
  });

  test('does not make a heading of the line above a divider', () => {
    expect(getTypes('See you there\n---')).toEqual(['paragraph', 'divider']);
  });

  test('formats an indented paragraph like any other', () => {
    expect(getPlainText('    An **indented** line')).toBe('An indented line');
  });
});

test.each([
  '<script>alert(1)</script>',
  '<div>\n<img src="https://example.org/a.png">\n</div>',
  'Text with <b>tags</b> <!-- and a comment -->',
  'Q&A: 3 < 5 > 2, "quoted", it\'s <3',
  '&amp; &lt; &copy; &#1575;',
  'صباح الخير 🌞\nاللقاء اليوم\nالساعة ٥:٣٠',
  '[12/01, 10:00] Sam: hello\n[12/01, 10:01] Noor: hi',
  '[Note]: tomorrow',
  '#حلقة_الشباب #peer_support_week',
  'Dial *123*1# or *١٢٣*٢#',
  '2*3*4 = 24',
  '~5 to ~6 people',
  'Total\n===',
  'Name\n-',
  '1- first\n2- second',
  'Day | Time\n--- | ---\nSunday | 5 | online',
])('shows %j as typed', source => {
  expect(getPlainText(source)).toBe(source);
});

describe('lists', () => {
  const describeLists = source =>
    parseMarkdown(source).map(list => [list.firstNumber, list.items.length]);

  test.each([
    ['Arabic-Indic numbers', '١. نم\n٢. اشرب', [[1, 2]]],
    ['Persian numbers', '۴) نم\n۵) اشرب', [[4, 2]]],
    [
      'direction marks before the markers',
      '\u200F- نم\n\u200F- اشرب',
      [[null, 2]],
    ],
    ['1 before every item', '1. a\n1. b\n1. c', [[1, 3]]],
    [
      'a countdown',
      '2. a\n1. b',
      [
        [2, 1],
        [1, 1],
      ],
    ],
  ])('keeps the numbering of a list with %s', (_name, source, expected) => {
    expect(describeLists(source)).toEqual(expected);
  });

  test('keeps a checkbox on the line of its item', () => {
    expect(getPlainText('- [x] Sleep\n- [ ] Walk')).toBe('[x] Sleep\n[ ] Walk');
  });
});

describe('links', () => {
  test.each([
    'https://example.org/?a=1&b=2',
    'HTTP://example.org',
    'mailto:help@example.org',
    'tel:+962110',
  ])('opens %s', url => {
    expect(getUrls(`[label](${url})`)).toEqual([url]);
  });

  test.each([
    // eslint-disable-next-line no-script-url
    'javascript:alert(1)',
    'data:text/html,a',
    'file:///a',
    'intent://a',
    '//example.org',
    '/v1/me',
  ])('keeps only the label of a link to %s', url => {
    expect(getSpans(`[label](${url})`)).toEqual([{text: 'label'}]);
  });

  test('ends a bare address at Arabic punctuation', () => {
    expect(getSpans('www.example.org/join،')).toEqual([
      {text: 'www.example.org/join', url: 'http://www.example.org/join'},
      {text: '،'},
    ]);
  });

  test('shows the address of a link without a label', () => {
    expect(getPlainText('[](https://example.org)')).toBe('https://example.org');
  });
});

describe('images', () => {
  test('splits a paragraph around an uploaded image', () => {
    expect(parseMarkdown(`Before\n![A circle](${IMAGE_URL})\nAfter`)).toEqual([
      {type: 'paragraph', spans: [{text: 'Before'}]},
      {type: 'image', url: IMAGE_URL, description: 'A circle', aspectRatio: 2},
      {type: 'paragraph', spans: [{text: 'After'}]},
    ]);
  });

  test.each([
    `https://example.org${IMAGE_URL}`,
    `/${IMAGE_URL}`,
    `${IMAGE_URL}?a`,
    '/media/../v1/me',
  ])('keeps only the description of an image at %s', url => {
    expect(parseMarkdown(`![A circle](${url})`)).toEqual([
      {type: 'paragraph', spans: [{text: 'A circle'}]},
    ]);
  });
});

describe('summarizeMarkdown', () => {
  test('leaves markup and headings out of the excerpt', () => {
    const source = `## Sleep\n\n**Rest** [well](https://example.org).\n\n![Bed](${IMAGE_URL})\n\n> - *Every* \`night\`\n\n\`\`\`\nat ten\n\`\`\``;
    expect(summarizeMarkdown(source).excerpt).toBe(
      'Rest well. Every night at ten',
    );
  });

  test('uses the heading when there is no other text', () => {
    expect(summarizeMarkdown('# Welcome').excerpt).toBe('Welcome');
  });

  test('lists images inside quotes and lists', () => {
    expect(summarizeMarkdown(`> - ![](${IMAGE_URL})`).imageUrls).toEqual([
      IMAGE_URL,
    ]);
  });

  test.each([
    [1, 1],
    [180, 1],
    [181, 2],
  ])('reads %i words in %i minutes', (wordCount, expected) => {
    expect(
      summarizeMarkdown(Array(wordCount).fill('كلمة').join(' ')).readingMinutes,
    ).toBe(expected);
  });
});

describe('hostile input', () => {
  const repeatedUnits = [
    '>',
    '- ',
    '1. ',
    '> - ',
    '*',
    '_',
    '[',
    '![',
    '[a](',
    '<',
    'a*',
    '>a\n>>a\na\n',
  ];

  test.each([
    ...repeatedUnits.map(unit => [
      JSON.stringify(unit),
      `${unit.repeat(50_000 / unit.length)}x`,
    ]),
    ['nested bold', `${'*'.repeat(25_000)}x${'*'.repeat(25_000)}`],
    ['nested emphasis', `${'*a '.repeat(8_000)}x${' a*'.repeat(8_000)}`],
    ['nested strikethrough', `${'~a '.repeat(8_000)}x${' a~'.repeat(8_000)}`],
    [
      'indented lists',
      Array.from({length: 220}, (_, depth) => `${'  '.repeat(depth)}- x`).join(
        '\n',
      ),
    ],
  ])(
    'keeps the text and bounds the depth of 50,000 characters of %s',
    (_name, source) => {
      const blocks = parseMarkdown(source);
      expect(extractPlainText(blocks)).toContain('x');
      expect(measureDepth(blocks)).toBeLessThanOrEqual(7);
    },
  );

  test('loses no letter among random block and emphasis markers', () => {
    const unit = fc.constantFrom(
      'ح',
      '\n',
      ' ',
      '    ',
      '> ',
      '> > > > ',
      '- ',
      '١. ',
      '# ',
      '*',
      '_',
      '|',
      '---',
      '<p>',
      '[ ] ',
    );
    const getLetters = text => text.replace(/[^ح]/g, '');
    fc.assert(
      fc.property(fc.string({unit, maxLength: 40, size: 'max'}), source => {
        expect(getLetters(getPlainText(source))).toBe(getLetters(source));
      }),
      {seed: 1, numRuns: 2_000},
    );
  });
});
