import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';

type Props = { title: string; all: Href; emptyText: string | false; children: ReactNode };

export function FrontSection({ title, all, emptyText, children }: Props) {
  const { t } = useTranslation(['guide', 'common']);
  return (
    <Column>
      <Row spread>
        <Heading style={look.title}>{title}</Heading>
        <TextButton
          role="link"
          label={t('common:seeAll')}
          aria-label={t('home.seeAll', { section: title })}
          onPress={() => router.navigate(all)}
        />
      </Row>
      {emptyText ? (
        <Card>
          <AppText ink="muted">{emptyText}</AppText>
        </Card>
      ) : (
        <Column gap="md">{children}</Column>
      )}
    </Column>
  );
}

const look = StyleSheet.create({ title: { flexShrink: 1 } });
