import {getDirection, type Language} from '@halqa/contract';
import escapeHtml from 'escape-html';

type MailSection = {
  language: Language;
  heading: string;
  /** Shown large after the heading, such as a sign-in code. */
  highlight?: string;
  paragraphs: string[];
};

// Mail apps show the start of a body on the lock screen. They collapse spaces,
// but not this invisible filler, so the preview ends before the content begins.
const PREVIEW_TEXT = `التفاصيل داخل الرسالة · Details inside${' \u034F\u200C\u00A0'.repeat(100)}`;

function renderSection({
  language,
  heading,
  highlight,
  paragraphs,
}: MailSection): string {
  const highlightHtml = highlight
    ? `<p dir="ltr" style="margin:16px 0;padding:16px;border-radius:12px;background:#F3F6FA;color:#0963B5;font:700 32px monospace;letter-spacing:4px;text-align:center">${escapeHtml(highlight)}</p>`
    : '';
  const paragraphsHtml = paragraphs
    .map(
      paragraph =>
        `<p style="margin:8px 0;color:#526074">${escapeHtml(paragraph)}</p>`,
    )
    .join('');
  return `<div lang="${language}" dir="${getDirection(language)}" style="margin-top:12px;padding:24px;border-radius:16px;background:#FFFFFF">
<h2 style="margin:0;font-size:20px">${escapeHtml(heading)}</h2>${highlightHtml}${paragraphsHtml}</div>`;
}

/** The HTML references no remote resource, so opening it sends no request. */
export function renderMailBody(sections: MailSection[]) {
  const sectionTexts = sections.map(({heading, highlight, paragraphs}) =>
    [heading, highlight, ...paragraphs].filter(Boolean).join('\n\n'),
  );
  return {
    text: `${PREVIEW_TEXT}\n\n${sectionTexts.join('\n\n---\n\n')}`,
    html: `<!doctype html><html><body style="margin:0;padding:24px 12px;background:#E9EEF4;color:#0F172A;font:16px/1.6 Tahoma,Arial,sans-serif">
<div style="display:none;max-height:0;overflow:hidden">${PREVIEW_TEXT}</div>
<div style="max-width:480px;margin:auto"><p style="margin:0;color:#0963B5;font-size:22px;font-weight:700;text-align:center">Halqa · حلقة</p>${sections.map(renderSection).join('')}</div></body></html>`,
  };
}
