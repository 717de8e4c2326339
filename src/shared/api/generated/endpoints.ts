/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import {
  useMutation,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseQueryResult,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import type {
  Health,
  JourneyPage,
  JourneyRefreshInput,
  JourneySearchInput,
  Problem,
  RefreshedJourney,
  Region
} from './endpoints.schemas';

import { sendRequest } from '../sendRequest';
import type { ErrorType } from '../sendRequest';


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



/**
 * @summary The instance serves planning and live data
 */
export const getLiveness = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Health>(
      {url: `/health/live`, method: 'GET', signal
    },
      options);
    }
  



export const getGetLivenessQueryKey = () => {
    return [
    `/health/live`
    ] as const;
    }

    
export const getGetLivenessQueryOptions = <TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetLivenessQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getLiveness>>> = ({ signal }) => getLiveness(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetLivenessQueryResult = NonNullable<Awaited<ReturnType<typeof getLiveness>>>
export type GetLivenessQueryError = ErrorType<Problem | Problem>


export function useGetLiveness<TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getLiveness>>,
          TError,
          Awaited<ReturnType<typeof getLiveness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetLiveness<TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getLiveness>>,
          TError,
          Awaited<ReturnType<typeof getLiveness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetLiveness<TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary The instance serves planning and live data
 */

export function useGetLiveness<TData = Awaited<ReturnType<typeof getLiveness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getLiveness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetLivenessQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




/**
 * @summary The instance also reaches PostgreSQL
 */
export const getReadiness = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Health>(
      {url: `/health/ready`, method: 'GET', signal
    },
      options);
    }
  



export const getGetReadinessQueryKey = () => {
    return [
    `/health/ready`
    ] as const;
    }

    
export const getGetReadinessQueryOptions = <TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetReadinessQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getReadiness>>> = ({ signal }) => getReadiness(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetReadinessQueryResult = NonNullable<Awaited<ReturnType<typeof getReadiness>>>
export type GetReadinessQueryError = ErrorType<Problem | Problem>


export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReadiness>>,
          TError,
          Awaited<ReturnType<typeof getReadiness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReadiness>>,
          TError,
          Awaited<ReturnType<typeof getReadiness>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/**
 * @summary The instance also reaches PostgreSQL
 */

export function useGetReadiness<TData = Awaited<ReturnType<typeof getReadiness>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReadiness>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetReadinessQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const getRegion = (
    
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<Region>(
      {url: `/region`, method: 'GET', signal
    },
      options);
    }
  



export const getGetRegionQueryKey = () => {
    return [
    `/region`
    ] as const;
    }

    
export const getGetRegionQueryOptions = <TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetRegionQueryKey();

  

    const queryFn: QueryFunction<Awaited<ReturnType<typeof getRegion>>> = ({ signal }) => getRegion(requestOptions, signal);

      

      

   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetRegionQueryResult = NonNullable<Awaited<ReturnType<typeof getRegion>>>
export type GetRegionQueryError = ErrorType<Problem | Problem>


export function useGetRegion<TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRegion>>,
          TError,
          Awaited<ReturnType<typeof getRegion>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetRegion<TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRegion>>,
          TError,
          Awaited<ReturnType<typeof getRegion>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
export function useGetRegion<TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }

export function useGetRegion<TData = Awaited<ReturnType<typeof getRegion>>, TError = ErrorType<Problem | Problem>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRegion>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient 
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetRegionQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  query.queryKey = queryOptions.queryKey ;

  return query;
}




export const searchJourneys = (
    journeySearchInput: JourneySearchInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<JourneyPage>(
      {url: `/journeys/search`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: journeySearchInput, signal
    },
      options);
    }
  


export const getSearchJourneysMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof searchJourneys>>, TError,{data: JourneySearchInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof searchJourneys>>, TError,{data: JourneySearchInput}, TContext> => {

const mutationKey = ['searchJourneys'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof searchJourneys>>, {data: JourneySearchInput}> = (props) => {
          const {data} = props ?? {};

          return  searchJourneys(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type SearchJourneysMutationResult = NonNullable<Awaited<ReturnType<typeof searchJourneys>>>
    export type SearchJourneysMutationBody = JourneySearchInput
    export type SearchJourneysMutationError = ErrorType<Problem | Problem>

    export const useSearchJourneys = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof searchJourneys>>, TError,{data: JourneySearchInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof searchJourneys>>,
        TError,
        {data: JourneySearchInput},
        TContext
      > => {

      const mutationOptions = getSearchJourneysMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
export const refreshJourney = (
    journeyRefreshInput: JourneyRefreshInput,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {
      
      
      return sendRequest<RefreshedJourney>(
      {url: `/journeys/refresh`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: journeyRefreshInput, signal
    },
      options);
    }
  


export const getRefreshJourneyMutationOptions = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof refreshJourney>>, TError,{data: JourneyRefreshInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof refreshJourney>>, TError,{data: JourneyRefreshInput}, TContext> => {

const mutationKey = ['refreshJourney'];
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};

      


      const mutationFn: MutationFunction<Awaited<ReturnType<typeof refreshJourney>>, {data: JourneyRefreshInput}> = (props) => {
          const {data} = props ?? {};

          return  refreshJourney(data,requestOptions)
        }

        


  return  { mutationFn, ...mutationOptions }}

    export type RefreshJourneyMutationResult = NonNullable<Awaited<ReturnType<typeof refreshJourney>>>
    export type RefreshJourneyMutationBody = JourneyRefreshInput
    export type RefreshJourneyMutationError = ErrorType<Problem | Problem>

    export const useRefreshJourney = <TError = ErrorType<Problem | Problem>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof refreshJourney>>, TError,{data: JourneyRefreshInput}, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof refreshJourney>>,
        TError,
        {data: JourneyRefreshInput},
        TContext
      > => {

      const mutationOptions = getRefreshJourneyMutationOptions(options);

      return useMutation(mutationOptions, queryClient);
    }
    
