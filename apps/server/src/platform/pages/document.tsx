import type { Site } from '@city-guide/contract/common/city';
import { translator } from '@city-guide/contract/texts/translator';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { ICON_PATH } from '../site';

export const ASSETS_PATH = '/page-assets';

export const sendPage = (reply: FastifyReply, page: VNode, status = 200) =>
  reply
    .code(status)
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${render(page)}`);

type DocumentProps = { title: string; head?: ComponentChildren; children: ComponentChildren };

export function HtmlDocument({ title, head, children }: DocumentProps) {
  return (
    <html lang={translator.resolvedLanguage}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href={ICON_PATH} />
        <link rel="stylesheet" href={`${ASSETS_PATH}/inter/wght.css`} />
        <link rel="stylesheet" href={`${ASSETS_PATH}/pages.css`} />
        <script src={`${ASSETS_PATH}/pages.js`} defer />
        {head}
      </head>
      <body>{children}</body>
    </html>
  );
}

export function Brand({ site: { name, logo } }: { site: Site }) {
  return (
    <p class="brand">
      <img
        class={logo ? 'logo' : 'mark'}
        src={logo?.url ?? `${ASSETS_PATH}/mark.svg`}
        alt=""
        width={Math.round(40 * (logo?.aspectRatio ?? 1))}
        height={40}
      />
      {name}
    </p>
  );
}

type NarrowPageProps = { site: Site; title: string; lead?: string; children?: ComponentChildren };

/** A single column for one short job, such as signing in. */
export function NarrowPage({ site, title, lead, children }: NarrowPageProps) {
  return (
    <HtmlDocument title={`${title} · ${site.name}`}>
      <main class="narrow stack roomy">
        <Brand site={site} />
        <div class="stack">
          <h1>{title}</h1>
          {lead && <p class="quiet">{lead}</p>}
        </div>
        {children}
      </main>
    </HtmlDocument>
  );
}
