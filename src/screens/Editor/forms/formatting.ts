export type Selection = {start: number; end: number};
export type TextEdit = {text: string; selection: Selection};

const LINE_MARKER = /^(#{1,6} |- |\d+\. |> )/;

/** Puts before and after around the selection, or around placeholder if it is empty. */
export function wrapSelection(
  {text, selection}: TextEdit,
  markers: {before: string; after: string; placeholder: string},
): TextEdit {
  const selectedText = text.slice(selection.start, selection.end);
  // Markdown ignores a marker that has a space on its inner side.
  const start =
    selection.start + selectedText.length - selectedText.trimStart().length;
  const end = start + selectedText.trim().length;
  const content = text.slice(start, end) || markers.placeholder;
  const contentStart = start + markers.before.length;
  return {
    text:
      text.slice(0, start) +
      markers.before +
      content +
      markers.after +
      text.slice(end),
    selection: {start: contentStart, end: contentStart + content.length},
  };
}

/** Starts each selected line with marker, or removes it if the first line has it. */
export function toggleLineMarker(
  {text, selection}: TextEdit,
  marker: string,
): TextEdit {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const newMarker = lines[0]?.startsWith(marker) ? '' : marker;
  const newLines = lines
    .map(line =>
      line === '' && lines.length > 1
        ? line
        : newMarker + line.replace(LINE_MARKER, ''),
    )
    .join('\n');
  const cursor = start + newLines.length;
  return {
    text: text.slice(0, start) + newLines + text.slice(end),
    selection: {start: cursor, end: cursor},
  };
}
