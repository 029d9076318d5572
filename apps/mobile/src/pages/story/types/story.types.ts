import type { ReactNode } from 'react';

export type StoryReaderProps = { title: string; html: string; heading: ReactNode };
