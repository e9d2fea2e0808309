export { ApiError, type ApiErrorCode } from './apiError';
export { type ApiClient, createApiClient } from './client';
export { ApiContext, useApi } from './context';
export { createQueryClient } from './queryClient';
export { useIsOnline } from './useIsOnline';
