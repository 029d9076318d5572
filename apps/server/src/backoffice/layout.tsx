import type { FastifyRequest } from 'fastify';
import { createContext, type ComponentChildren } from 'preact';
import { useContext } from 'preact/hooks';
import { ASSETS_PATH, Brand, HtmlDocument } from '../platform/pages/document';
import { RefusalNote } from '../platform/pages/forms';
import { say } from '../platform/texts';

const SECTIONS = ['queue', 'ads', 'members', 'words', 'audit', 'feed', 'news'] as const;
type Section = (typeof SECTIONS)[number];

const sectionName = (section: Section): string => say(`office:section.${section}`);
const sectionAddress = (section: Section) => (section === 'queue' ? '/backoffice' : `/backoffice/${section}`);

const CsrfContext = createContext('');

type OfficeFormProps = {
  id?: string;
  action?: string;
  class?: string;
  enctype?: string;
  children: ComponentChildren;
};

/**
 * A form that passes the back office's CSRF check. On Back, a browser would restore its ticks by position, onto
 * whichever posts stand there now.
 */
export function OfficeForm({ children, ...attributes }: OfficeFormProps) {
  return (
    <form method="post" autocomplete="off" {...attributes}>
      <input type="hidden" name="csrf" value={useContext(CsrfContext)} />
      {children}
    </form>
  );
}

type OfficePageProps = {
  request: FastifyRequest;
  section: Section;
  /** The section's name, if left out. */
  title?: string;
  children: ComponentChildren;
};

export function OfficePage({
  request: { office, method },
  section,
  title = sectionName(section),
  children,
}: OfficePageProps) {
  const head = (
    <>
      <link rel="stylesheet" href={`${ASSETS_PATH}/backoffice.css`} />
      <script src={`${ASSETS_PATH}/backoffice.js`} defer />
    </>
  );
  return (
    <HtmlDocument title={say('office:title', { title })} head={head}>
      <CsrfContext.Provider value={office.csrf}>
        <div class="office stack roomy">
          <header class="stack">
            <div class="row spread">
              <Brand site={office.site} />
              <OfficeForm action="/backoffice/sign-out">
                <button class="button plain">{say('office:signOut')}</button>
              </OfficeForm>
            </div>
            <nav class="pills sections" aria-label={say('office:sections')}>
              {SECTIONS.map((name) => (
                <a
                  key={name}
                  href={sectionAddress(name)}
                  aria-current={name === section ? 'page' : undefined}
                >
                  {sectionName(name)}
                </a>
              ))}
            </nav>
          </header>
          <main class={office.outcome || method === 'POST' ? 'stack after-decision' : 'stack'}>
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
