import { useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';

import { usePlacesInfiniteQuery } from '../services/directory.service';
import { usePlaceOrder } from './usePlaceOrder';

export function useDirectory() {
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string>();
  const [layout, setLayout] = useState<'list' | 'map'>('list');
  const filter = { q: useDebounced(text.trim()) || undefined, category };
  const order = usePlaceOrder(JSON.stringify([filter, layout]));
  const args = { ...filter, lat: order.origin?.lat, lon: order.origin?.lon };
  const query = usePlacesInfiniteQuery(args);
  return {
    text,
    setText,
    filter,
    setCategory,
    layout,
    setLayout,
    order,
    query,
    listKey: JSON.stringify(args),
  };
}
