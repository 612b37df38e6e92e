import {once} from 'node:events';
import {createServer} from 'node:http';
import escapeHtml from 'escape-html';
import type {Mail} from '../server/src/mail/mailer';

function renderMessage({to, subject, html}: Mail): string {
  return `<h3>${escapeHtml(to)}: <bdi>${escapeHtml(subject)}</bdi></h3>
<iframe sandbox srcdoc="${escapeHtml(html)}" style="width:100%;height:560px;border:0"></iframe>`;
}

/** Serves the caught messages, newest first, and returns the page's address. */
export async function startMailPage(
  messages: Mail[],
  port: number,
): Promise<string> {
  const server = createServer((_request, response) => {
    response.writeHead(200, {'content-type': 'text/html; charset=utf-8'});
    response.end(`<!doctype html><title>Halqa mail</title>
<body style="max-width:640px;margin:auto;font-family:sans-serif">
<h1>Halqa mail</h1><p><a href="/">Refresh</a></p>
${messages.slice(-30).reverse().map(renderMessage).join('') || '<p>No mail yet.</p>'}`);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${port}`;
}
