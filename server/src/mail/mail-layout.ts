import Handlebars from 'handlebars';

/** `allergens` and `corrections` follow `notes`, and are emphasised in the HTML. */
interface MailRow {
  label: string;
  value?: string;
  notes?: string[];
  allergens?: string;
  corrections?: string[];
}

/** Every part is plain text, shown in this order under the subject. */
export interface Mail {
  /** The same on every try, so that a mailbox can drop a repeat. */
  id?: string;
  to: string;
  subject: string;
  paragraphs: string[];
  /** A code or a reference, shown large. */
  highlight?: string;
  rows?: MailRow[];
  closing?: string[];
}

function formatRow({ label, value, notes = [], allergens, corrections = [] }: MailRow): string {
  const heading = value ? `${label}: ${value}` : label;
  return [heading, ...notes, allergens, ...corrections].filter(Boolean).join('\n  ');
}

export function asText({ paragraphs, highlight, rows = [], closing = [] }: Mail): string {
  const table = rows.map(formatRow);
  return [...paragraphs, highlight, table.join('\n'), ...closing, 'Trundle']
    .filter(Boolean)
    .join('\n\n');
}

export const asHtml = Handlebars.compile<Mail>(`<!doctype html>
<html lang="en-GB">
<head><meta name="viewport" content="width=device-width"><title>{{subject}}</title></head>
<body style="margin:0;padding:16px;background:#FBF6EC;color:#1B2420;font:15px/22px Arial,sans-serif">
<div style="max-width:520px;margin:auto;background:#fff;border-radius:20px;overflow:hidden">
<div style="padding:16px 24px;background:#14553F;color:#F4B740;font:bold 24px Georgia,serif">Trundle</div>
<div style="padding:8px 24px 16px">
<h1 style="font:bold 20px/26px Georgia,serif">{{subject}}</h1>
{{#each paragraphs}}<p style="white-space:pre-line">{{this}}</p>{{/each}}
{{#if highlight}}
<p style="padding:16px;border-radius:14px;background:#F2EADB;color:#14553F;font:bold 32px Arial,sans-serif;letter-spacing:4px;text-align:center">{{highlight}}</p>
{{/if}}
{{#if rows}}
<table role="presentation" width="100%" style="border-collapse:collapse">
{{#each rows}}
<tr valign="top" style="border-top:1px solid #F2EADB">
<td style="padding:8px 0"><b>{{label}}</b>{{#each notes}}<br>{{this}}{{/each}}</td>
<td align="right" style="padding:8px 0 8px 16px">{{value}}</td>
</tr>
{{#if allergens}}
<tr><td colspan="2" style="padding:0 0 8px"><div style="padding:6px 10px;border-radius:8px;background:#FDEFCB;color:#734A00">{{allergens}}</div></td></tr>
{{/if}}
{{#each corrections}}
<tr><td colspan="2" style="padding:0 0 8px"><div style="padding:6px 10px;border-radius:8px;background:#A92A1E;color:#fff"><b>{{this}}</b></div></td></tr>
{{/each}}
{{/each}}
</table>
{{/if}}
{{#each closing}}<p style="white-space:pre-line">{{this}}</p>{{/each}}
</div>
</div>
</body>
</html>`);
