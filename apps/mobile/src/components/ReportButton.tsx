import { useState, type ComponentProps } from 'react';

import { asMember } from '@/lib/member/as-member';

import { ReportSheet } from './ReportSheet';
import { TextButton } from './TextButton';

type Props = Omit<ComponentProps<typeof ReportSheet>, 'onClose'> & { label: string };

/** Opens the sheet for reporting and blocking, after a guest has signed in. */
export function ReportButton({ label, ...sheet }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <TextButton ink="muted" label={label} onPress={() => asMember(() => setOpen(true))} />
      {isOpen && <ReportSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
