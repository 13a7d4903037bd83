import { Hono } from 'hono';
import { html } from '../../documents/html';
import type { CaughtMail } from './mailCatcher';

const withLinks = (text: string) =>
  text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 ? html`<a href="${part}">${part}</a>` : part));

const letter = (
  { subject, recipients, date, text = '', attachments }: CaughtMail,
  n: number,
) => html`
  <article>
    <h2>${subject}</h2>
    <small>To ${recipients.join(', ')} · ${date?.toLocaleTimeString()}</small>
    <p>${withLinks(text)}</p>
    ${attachments.map(({ filename }, index) => html`<a href="/inbox/${n}/${index}">${filename}</a> `)}
  </article>
`;

const page = (inbox: CaughtMail[]) => html`
  <!doctype html>
  <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Inbox · Ladewell</title>
    <style>
      html {
        color-scheme: light dark;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      body {
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
      }
      article {
        margin: 1rem 0;
        padding: 1rem;
        border: 1px solid #8886;
        border-radius: 12px;
      }
      h2 {
        margin: 0;
        font-size: 1.1rem;
      }
      p {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
    <h1>Inbox</h1>
    <div>
      Everything that the server mails ends here, newest first. <a href="/inbox">Refresh</a>
    </div>
    ${inbox.map(letter).reverse()}
  </html>
`;

export const inboxPage = (inbox: CaughtMail[]): Hono =>
  new Hono()
    .get('/inbox', (c) => c.html(String(page(inbox))))
    .get('/inbox/:mail/:file', (c) => {
      const file = inbox[Number(c.req.param('mail'))]?.attachments[Number(c.req.param('file'))];
      return file
        ? c.body(new Uint8Array(file.content), 200, { 'Content-Type': file.contentType })
        : c.notFound();
    });
