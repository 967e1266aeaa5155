import { alcoholLegends, type Language } from '@wine/contract';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

export type MailBlock =
  { text: string } | { code: string } | { link: string; label: string } | { picture: Buffer; name: string };

interface MailContent {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  blocks: MailBlock[];
}

function blockAsHtml(block: MailBlock): string {
  if ('text' in block) return `<p style="margin:0 0 16px;white-space:pre-line">${escapeHtml(block.text)}</p>`;
  if ('code' in block)
    return `<p style="margin:0 0 24px;font:600 28px monospace;letter-spacing:3px">${escapeHtml(block.code)}</p>`;
  if ('link' in block) {
    const button =
      'display:inline-block;padding:14px 22px;border-radius:12px;background:#6d1a3c;color:#fff;text-decoration:none';
    return `<p style="margin:0 0 24px"><a href="${escapeHtml(block.link)}" style="${button}">${escapeHtml(block.label)}</a></p>`;
  }
  return `<img src="cid:${escapeHtml(block.name)}" alt="QR" width="240" height="240" style="display:block;margin:0 0 8px">`;
}

function blockAsText(block: MailBlock): string[] {
  if ('text' in block) return [block.text];
  if ('code' in block) return [block.code];
  return 'link' in block ? [`${block.label}: ${block.link}`] : [];
}

/** The one place where text becomes a mail's HTML, so nothing reaches it unescaped. */
export function composeMail({ to, language, subject, heading, blocks }: MailContent): Mail {
  const legends = alcoholLegends.join(' · ');
  return {
    to,
    subject,
    text: [heading, ...blocks.flatMap(blockAsText), legends].join('\n\n'),
    html: `<!doctype html><html lang="${language}"><body style="margin:0;background:#faf6ef;color:#1f1719;font:16px/1.5 sans-serif">
<div style="max-width:520px;margin:auto;padding:32px 20px">
<p style="margin:0 0 24px;color:#6d1a3c;font:600 18px Georgia,serif">Wine Events</p>
<h1 style="margin:0 0 16px;font:600 26px/1.25 Georgia,serif">${escapeHtml(heading)}</h1>
${blocks.map(blockAsHtml).join('\n')}
<p style="margin:32px 0 0;color:#665a59;font-size:12px">${legends}</p>
</div></body></html>`,
    pictures: blocks.flatMap((block) =>
      'picture' in block ? [{ cid: block.name, content: block.picture }] : [],
    ),
  };
}
