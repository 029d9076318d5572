import { useState } from 'react';

import { usePromotionsInfiniteQuery } from '../services/promotions.service';

export function usePromotions() {
  const [category, setCategory] = useState<string>();
  return { query: usePromotionsInfiniteQuery({ category }), category, setCategory };
}
