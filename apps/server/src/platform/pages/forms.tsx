import type { FastifyReply, FastifyRequest } from 'fastify';
import { createContext, createElement, type ComponentChildren, type VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { Problem } from '../problem';
import { sendPage } from './document';

/** What was typed into a refused form, and why it was refused. */
type Refusal = { typed: Record<string, unknown>; problem: Problem };

const RefusalContext = createContext<Refusal | undefined>(undefined);

type Page = () => VNode | Promise<VNode>;

/** Runs a form's action. If it throws a `Problem`, shows the form's page again with the cause and all that was typed. */
export async function submitForm(
  request: FastifyRequest,
  reply: FastifyReply,
  page: Page,
  action: () => Promise<unknown>,
) {
  try {
    return await action();
  } catch (problem) {
    if (!(problem instanceof Problem)) throw problem;
    const refusal = { typed: Object(request.body), problem };
    const shown = <RefusalContext.Provider value={refusal}>{await page()}</RefusalContext.Provider>;
    return sendPage(reply, shown, problem.status);
  }
}

/** Announces why the form on this page was refused. */
export function RefusalNote() {
  const problem = useContext(RefusalContext)?.problem;
  if (!problem) return null;
  return (
    <p class="note danger" role="alert">
      {problem.message}
    </p>
  );
}

function useField(name: string) {
  const refusal = useContext(RefusalContext);
  const typed = refusal?.typed[name];
  const fault = refusal?.problem.errors?.find(({ path }) => path === name)?.message;
  return { typed: typeof typed === 'string' ? typed : undefined, fault };
}

type LabelledInputProps = {
  name: string;
  label: string;
  hint?: string;
  value?: string;
  type?: 'text' | 'email' | 'password' | 'search';
  autocomplete?: string;
  required?: boolean;
  /** Makes it a text area. */
  rows?: number;
};

export function LabelledInput({
  name,
  label,
  hint,
  value,
  type = 'text',
  rows,
  ...rest
}: LabelledInputProps) {
  const { typed = value, fault } = useField(name);
  const remark = fault ?? hint;
  // A password is never sent back.
  const entry: Record<string, unknown> = { type, value: type === 'password' ? undefined : typed };
  const shared = {
    id: name,
    name,
    'aria-invalid': Boolean(fault),
    'aria-describedby': remark && `${name}-remark`,
    ...rest,
  };
  return (
    <div class="field">
      <label for={name}>{label}</label>
      {rows ? (
        <textarea {...shared} rows={rows} value={typed} />
      ) : (
        createElement('input', { ...shared, ...entry })
      )}
      {remark && (
        <p id={`${name}-remark`} class={fault ? 'fault' : 'quiet small'}>
          {remark}
        </p>
      )}
    </div>
  );
}

export function TickBox({ name, children }: { name: string; children: ComponentChildren }) {
  const { typed, fault } = useField(name);
  return (
    <div>
      <label class="check">
        <input type="checkbox" name={name} checked={typed === 'on'} required aria-invalid={Boolean(fault)} />
        <span>{children}</span>
      </label>
      {fault && <p class="fault">{fault}</p>}
    </div>
  );
}

/** Whether the refused form had this value among those of a repeated field. */
export const useWasSent = (name: string, value: string) =>
  [useContext(RefusalContext)?.typed[name]].flat().includes(value);

/** `options` holds labels by their values. */
export function LabelledSelect({
  name,
  label,
  options,
  required,
}: {
  name: string;
  label: string;
  options: Record<string, string>;
  required?: boolean;
}) {
  const { typed, fault } = useField(name);
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <select id={name} name={name} required={required} aria-invalid={Boolean(fault)}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value} selected={value === typed}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}
