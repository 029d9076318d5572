import type { FastifyRequest } from 'fastify';
import { createContext, type ComponentChildren } from 'preact';
import { useContext } from 'preact/hooks';
import { ASSETS_PATH, Brand, HtmlDocument } from '../platform/pages/document';
import { RefusalNote } from '../platform/pages/forms';

const SECTIONS = {
  Queue: '/backoffice',
  Ads: '/backoffice/ads',
  Members: '/backoffice/members',
  Words: '/backoffice/words',
  Audit: '/backoffice/audit',
  Feed: '/backoffice/feed',
};

const CsrfContext = createContext('');

type OfficeFormProps = {
  id?: string;
  action?: string;
  class?: string;
  enctype?: string;
  children: ComponentChildren;
};

/** A form that passes the back office's CSRF check. */
export function OfficeForm({ children, ...attributes }: OfficeFormProps) {
  return (
    <form method="post" {...attributes}>
      <input type="hidden" name="csrf" value={useContext(CsrfContext)} />
      {children}
    </form>
  );
}

type OfficePageProps = {
  request: FastifyRequest;
  section: keyof typeof SECTIONS;
  /** The section's name, if left out. */
  title?: string;
  children: ComponentChildren;
};

export function OfficePage({ request: { office }, section, title = section, children }: OfficePageProps) {
  const head = (
    <>
      <link rel="stylesheet" href={`${ASSETS_PATH}/backoffice.css`} />
      <script src={`${ASSETS_PATH}/backoffice.js`} defer />
    </>
  );
  return (
    <HtmlDocument title={`${title} · Back office`} head={head}>
      <CsrfContext.Provider value={office.csrf}>
        <div class="office stack roomy">
          <header class="stack">
            <div class="row spread">
              <Brand name={office.site} />
              <OfficeForm action="/backoffice/sign-out">
                <button class="button plain">Sign out</button>
              </OfficeForm>
            </div>
            <nav class="pills sections" aria-label="Sections">
              {Object.entries(SECTIONS).map(([name, href]) => (
                <a key={name} href={href} aria-current={name === section ? 'page' : undefined}>
                  {name}
                </a>
              ))}
            </nav>
          </header>
          <main class="stack">
            {office.outcome && (
              <p class="note success" role="status">
                {office.outcome}
              </p>
            )}
            <RefusalNote />
            <h1>{title}</h1>
            {children}
          </main>
        </div>
      </CsrfContext.Provider>
    </HtmlDocument>
  );
}

export function Panel({ title, children }: { title: string; children: ComponentChildren }) {
  return (
    <section class="card stack">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export const NothingHere = ({ children }: { children: ComponentChildren }) => (
  <p class="card empty quiet">{children}</p>
);
