import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/theme';

import { Heading } from '../AppText';
import { Card } from '../Card';
import { Picture } from '../Picture';
import { Column } from '../Stacks';

type Props = { title: string; url?: string | null; media?: ReactNode; children?: ReactNode };

/** The first card of a detail screen: a picture or other `media`, if there is any, over the title. */
export function CoverCard({ title, url, media, children }: Props) {
  return (
    <Card inset style={look.card}>
      {url ? <Picture url={url} style={look.picture} /> : media}
      <Column gap="sm" style={look.text}>
        <Heading variant="title">{title}</Heading>
        {children}
      </Column>
    </Card>
  );
}

const look = StyleSheet.create({
  card: { borderRadius: radius.card },
  picture: { aspectRatio: 16 / 10, borderRadius: radius.field },
  text: { padding: space.sm },
});
