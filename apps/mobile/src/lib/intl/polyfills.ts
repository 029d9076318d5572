// Hermes has no plural rules, which i18next needs, and no zone offsets, which @date-fns/tz needs.
import 'intl-pluralrules';

import { withZoneOffsets } from './zone-offsets';

Intl.DateTimeFormat = withZoneOffsets(Intl.DateTimeFormat);
