import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stacks';

/** A labelled value beside an icon tile. */
export function Fact({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <Row gap="md">
      <IconTile name={icon} />
      <Column grow>
        <AppText variant="caption" ink="muted">
          {label}
        </AppText>
        <AppText variant="strong">{value}</AppText>
      </Column>
    </Row>
  );
}
