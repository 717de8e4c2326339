import type { UseQueryResult } from '@tanstack/react-query';

import { getPersistOptions, useListProducts, type ProductList } from '@/shared/api';

const { gcTime, meta } = getPersistOptions('products', 1);

export function useProducts(): UseQueryResult<ProductList> {
  return useListProducts<ProductList>({
    query: { gcTime, meta: { ...meta, isAccountIndependent: true } },
  });
}
