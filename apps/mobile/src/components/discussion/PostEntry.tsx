import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostActions } from '@/hooks/discussion/discussion.types';
import { useFormat } from '@/hooks/useCity';
import { kindOfPost, type ThreadPost } from '@/lib/discussion/thread-post';
import { asMember } from '@/lib/member/as-member';
import { palette, space } from '@/theme';

import { AppText } from '../AppText';
import { Stars } from '../guide/Stars';
import { IconButton } from '../IconButton';
import { ReportSheet } from '../ReportSheet';
import { Column, Row } from '../Stacks';
import { DeletePostButton } from './DeletePostButton';

export function PostEntry({ post, actions }: { post: ThreadPost; actions: PostActions }) {
  const { t } = useTranslation('discussion');
  const format = useFormat();
  const [isReporting, setReporting] = useState(false);
  const isOwn = actions.memberId === post.userId;
  const name = post.authorName;

  return (
    <Column role="listitem" gap="xs" style={look.entry}>
      <Row>
        <Column grow gap="xs">
          <AppText variant="strong">{isOwn ? t('you', { name }) : name}</AppText>
          <Row wrap>
            {'rating' in post && <Stars value={post.rating} size={14} />}
            <AppText variant="caption" ink="muted">
              {format.recent('updatedAt' in post ? post.updatedAt : post.createdAt)}
            </AppText>
          </Row>
        </Column>
        {isOwn ? (
          <DeletePostButton post={post} onDelete={actions.remove} />
        ) : (
          <IconButton
            bare
            icon="flag-outline"
            ink="muted"
            label={t('report', { name })}
            onPress={() => asMember(() => setReporting(true))}
          />
        )}
      </Row>
      <AppText selectable>{post.text}</AppText>
      {isReporting && (
        <ReportSheet
          targetType={kindOfPost(post)}
          targetId={post.id}
          authorId={post.userId}
          reporting={actions.reporting}
          onClose={() => setReporting(false)}
        />
      )}
    </Column>
  );
}

const look = StyleSheet.create({
  entry: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.border },
});
