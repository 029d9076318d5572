import { SELLER_TYPE, type Attribute } from '@city-guide/contract/board/catalogue';
import { attributeLabel } from '@city-guide/contract/board/labels';
import { attributesWithin, attributeValue, type Kind } from '@city-guide/contract/board/scope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/TextButton';

import type { Wizard } from '../business/useAdWizard';
import { AttributeInput } from './AttributeInput';
import { DraftText } from './DraftFields';

export function DetailsStep({ wizard, kind }: { wizard: Wizard; kind: Kind }) {
  const { t } = useTranslation('post');
  const { values } = wizard.draft;
  const attributes = attributesWithin(kind).filter((attribute) => attribute !== SELLER_TYPE);
  // What is filled in already is there to be checked. The rest waits behind "More details".
  const [first] = useState(() =>
    attributes.filter((each) => each.isRequired ?? each.isProminent ?? attributeValue(values, each)),
  );
  const further = attributes.filter((attribute) => !first.includes(attribute));
  const [expanded, setExpanded] = useState(false);

  const input = (attribute: Attribute) => (
    <AttributeInput key={attribute.key} wizard={wizard} attribute={attribute} />
  );
  const title = <DraftText wizard={wizard} name="title" label={t('fields.title')} />;
  // A vehicle's title is suggested from its attributes, so there it comes after them.
  const isVehicle = kind.category === 'transport';
  const teaser = further.slice(0, 3).map(attributeLabel);

  return (
    <>
      {!isVehicle && title}
      {first.map(input)}
      {isVehicle && title}
      <DraftText
        wizard={wizard}
        name="description"
        label={t('fields.description')}
        placeholder={t('fields.descriptionHint')}
        optional
        multiline
      />
      {expanded
        ? further.map(input)
        : further.length > 0 && (
            <TextButton
              label={t('moreDetails', {
                fields: teaser.join(', ') + (further.length > teaser.length ? '…' : ''),
              })}
              onPress={() => setExpanded(true)}
            />
          )}
    </>
  );
}
