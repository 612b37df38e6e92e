export type Selection = {start: number; end: number};
export type TextEdit = {text: string; selection: Selection};

const BOLD_MARKER = '**';
const LINE_STYLES = {
  heading: {pattern: /^#{1,6} /, createMarker: () => '## '},
  list: {pattern: /^[-*] /, createMarker: () => '- '},
  numberedList: {
    pattern: /^\d+\. /,
    createMarker: (index: number) => `${index + 1}. `,
  },
  quote: {pattern: /^> /, createMarker: () => '> '},
};
type LineStyle = keyof typeof LINE_STYLES;

/** Leaves spaces outside the selection: Markdown ignores a marker with a space on its inner side. */
function splitAtSelection({text, selection}: TextEdit) {
  const selectedText = text.slice(selection.start, selection.end);
  const start =
    selection.start + selectedText.length - selectedText.trimStart().length;
  const end = start + selectedText.trim().length;
  return {
    before: text.slice(0, start),
    selected: text.slice(start, end),
    after: text.slice(end),
  };
}

function joinWithSelection(
  before: string,
  selected: string,
  after: string,
): TextEdit {
  return {
    text: before + selected + after,
    selection: {start: before.length, end: before.length + selected.length},
  };
}

function escapeLabel(label: string): string {
  return label.replace(/\s+/g, ' ').replace(/[[\]\\]/g, '\\$&');
}

/** With an empty selection, inserts placeholder and selects it. */
export function toggleBold(edit: TextEdit, placeholder: string): TextEdit {
  const {before, selected, after} = splitAtSelection(edit);
  const plainText = selected.replaceAll(BOLD_MARKER, '');
  if (before.endsWith(BOLD_MARKER) && after.startsWith(BOLD_MARKER)) {
    return joinWithSelection(
      before.slice(0, -BOLD_MARKER.length),
      plainText,
      after.slice(BOLD_MARKER.length),
    );
  }
  // Bold cannot span paragraphs, so each line gets its own pair of markers.
  const content = plainText.replace(
    /\s*\n\s*/g,
    `${BOLD_MARKER}$&${BOLD_MARKER}`,
  );
  return joinWithSelection(
    before + BOLD_MARKER,
    content || placeholder,
    BOLD_MARKER + after,
  );
}

/** The selected text becomes the link's label; without any, defaultLabel does. */
export function insertLink(
  edit: TextEdit,
  {url, defaultLabel}: {url: string; defaultLabel: string},
): TextEdit {
  const {before, selected, after} = splitAtSelection(edit);
  // An unescaped "!" in front would turn the link into an image.
  const escapedBefore = before.replace(/!$/, '\\!');
  const link = `[${escapeLabel(selected || defaultLabel)}](${url})`;
  return joinWithSelection(escapedBefore + link, '', after);
}

/** The selected text becomes the image's caption. */
export function insertImage(edit: TextEdit, url: string): TextEdit {
  const {before, selected, after} = splitAtSelection(edit);
  const image = `![${escapeLabel(selected)}](${url})`;
  return joinWithSelection(
    `${before.trimEnd()}\n\n${image}\n\n`.trimStart(),
    '',
    after.trimStart(),
  );
}

function removeLineMarker(line: string): string {
  const style = Object.values(LINE_STYLES).find(({pattern}) =>
    pattern.test(line),
  );
  return style ? line.replace(style.pattern, '') : line;
}

/** Applies style to each selected line, or removes it if the first line has it. */
export function toggleLineStyle(
  {text, selection}: TextEdit,
  style: LineStyle,
): TextEdit {
  const {pattern, createMarker} = LINE_STYLES[style];
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lineBreakIndex = text.indexOf('\n', selection.end);
  const end = lineBreakIndex < 0 ? text.length : lineBreakIndex;
  const selectedLines = text.slice(start, end);
  const hasStyle = pattern.test(selectedLines);
  let lineIndex = 0;
  const styledLines =
    selectedLines === ''
      ? createMarker(0)
      : selectedLines.replace(
          /^.+$/gm,
          line =>
            (hasStyle ? '' : createMarker(lineIndex++)) +
            removeLineMarker(line),
        );
  return joinWithSelection(
    text.slice(0, start) + styledLines,
    '',
    text.slice(end),
  );
}
