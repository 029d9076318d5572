import type { OrganisationSummary } from '@city-guide/contract/guide/directory';
import { metresBetween, roundDistance, type GeoPoint } from '@city-guide/contract/guide/distance';
import { useTranslation } from 'react-i18next';

import { useCity } from '@/hooks/useCity';
import { showPlace } from '@/lib/guide/links';

import { AppText } from '../AppText';
import { Row } from '../Stacks';
import { OpenBadge } from './OpenBadge';
import { PictureCard } from './PictureCard';
import { RatingNote } from './Stars';

function Distance({ metres }: { metres: number }) {
  const { t } = useTranslation('directory');
  const { unit, value } = roundDistance(metres);
  const digits = { minimumFractionDigits: unit === 'km' ? 1 : 0 };
  const written = value.toLocaleString(useCity()?.locale, digits);
  return <AppText variant="label">{t(`distance.${unit}`, { value: written })}</AppText>;
}

/** With `from`, it also shows how far the place is. */
export function OrganisationCard({ place, from }: { place: OrganisationSummary; from?: GeoPoint }) {
  return (
    <PictureCard
      url={place.imageUrl}
      icon="storefront-outline"
      title={place.name}
      detail={place.address}
      onPress={() => showPlace(place.id)}
    >
      <Row wrap>
        {from && <Distance metres={metresBetween(from, place)} />}
        <OpenBadge hours={place.hours} />
        <RatingNote {...place} />
      </Row>
    </PictureCard>
  );
}
